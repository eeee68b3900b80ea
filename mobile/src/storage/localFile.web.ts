import type { localFile as phoneFile } from './localFile';

const blobAt = async (uri: string) => (await fetch(uri)).blob();

export const localFile: typeof phoneFile = {
  byteSize: async (uri) => (await blobAt(uri)).size,
  asFormPart: blobAt,
  discard: (uri) => URL.revokeObjectURL(uri),
};
