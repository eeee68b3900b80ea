import type { Listing, Source } from '../../listing.ts';
import type { ModelSettings } from '../../model/hub.ts';

export { prepareOcrModels } from './models.ts';

export interface ImageReader {
  read(source: Extract<Source, { kind: 'image' }>, signal?: AbortSignal): Promise<Listing>;
}

export async function openImageReader(
  settings: ModelSettings,
  { threads }: { threads: number },
): Promise<ImageReader> {
  // Imported only now, so that a process that just prepares the models loads no native code.
  const [{ decodePicture }, { ocrFiles, openOcr }, { layOut }] = await Promise.all([
    import('./decode.ts'),
    import('./ocr/index.ts'),
    import('./layout/index.ts'),
  ]);
  const ocr = await openOcr(ocrFiles(settings), threads);

  return {
    async read({ bytes, url }, signal) {
      signal?.throwIfAborted();
      const picture = await decodePicture(bytes);
      const seen = await ocr(picture, signal);
      const blocks = layOut(seen, picture);
      if (url) blocks.unshift({ text: url, role: 'address' });
      return { source: 'image', url, blocks, extent: 'partial', unread: seen.unread };
    },
  };
}
