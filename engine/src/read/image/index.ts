import type { Block, Listing, Source } from '../../listing.ts';
import type { ModelSettings } from '../../model/hub.ts';

export { prepareOcrModels } from './models.ts';

export interface ImageReader {
  read(
    source: Exclude<Source, { kind: 'page' }>,
    options?: { firstPicture?: number; signal?: AbortSignal },
  ): Promise<Listing>;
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
    async read(source, { firstPicture = 0, signal } = {}) {
      const [parts, url] = source.kind === 'image' ? [[source.bytes], source.url] : [source.parts, null];
      const blocks: Block[] = url ? [{ text: url, role: 'address' }] : [];
      let unread = 0;
      for (const [index, bytes] of parts.entries()) {
        signal?.throwIfAborted();
        const picture = await decodePicture(bytes);
        const seen = await ocr(picture, signal);
        const known = new Set(blocks.map(({ text }) => text));
        const fresh = layOut(seen, picture).filter(({ text }) => !known.has(text));
        blocks.push(...fresh.map((block) => (url ? block : { ...block, picture: firstPicture + index })));
        unread = Math.max(unread, seen.unread);
      }
      return { source: 'image', url, blocks, extent: 'partial', unread };
    },
  };
}
