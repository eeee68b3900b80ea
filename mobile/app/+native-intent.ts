/** A share from another app arrives as `trustcheck://expo-sharing`, and belongs on Home. */
export const redirectSystemPath = ({ path }: { path: string }) =>
  /^[\w.+-]+:\/\/expo-sharing\b/.test(path) ? '/' : path;
