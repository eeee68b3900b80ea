import { File } from 'expo-file-system';

/** Short-lived pictures, such as the picker's and the compressor's copies. */
export const localFile = {
  byteSize: async (uri: string): Promise<number> => new File(uri).size,

  /** React Native streams a form part from its address. */
  asFormPart: async (uri: string, type: string): Promise<Blob> =>
    ({ uri, type, name: 'listing' }) as unknown as Blob,

  discard(uri: string): void {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
