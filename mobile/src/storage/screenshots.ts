import { Directory, File, Paths } from 'expo-file-system';

// Only names are remembered: iOS moves the app's folders at each update.
const folder = () => new Directory(Paths.document, 'screenshots');

/** The pictures behind past checks, each named by its check's idempotency key. */
export const screenshots = {
  async keep(name: string, uri: string): Promise<void> {
    folder().create({ idempotent: true });
    await new File(uri).copy(new File(folder(), name), { overwrite: true });
  },

  async find(name: string): Promise<string | null> {
    const file = new File(folder(), name);
    return file.exists ? file.uri : null;
  },

  async removeWhere(unwanted: (name: string) => boolean): Promise<void> {
    if (!folder().exists) return;
    for (const file of folder().list()) if (unwanted(file.name)) file.delete();
  },
};
