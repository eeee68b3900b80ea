import type { Block, Listing, Source } from '../../listing.ts';
import type { ModelSettings } from '../../model/hub.ts';
import { appendScreen } from './append.ts';
import { stitch } from './capture.ts';
import { decodeParts } from './decode.ts';
import { layOut } from './layout/index.ts';
import { MAX_COLUMNS, ocrFiles, openOcr } from './ocr/index.ts';
import { placeOnParts } from './parts.ts';

export interface ImageReader {
  /** `firstPicture` is the number that the first picture has in its check. */
  read(
    source: Exclude<Source, { kind: 'page' }>,
    options?: { firstPicture?: number; signal?: AbortSignal },
  ): Promise<Listing>;
}

export async function openImageReader(
  settings: ModelSettings,
  { threads, maxColumns = MAX_COLUMNS }: { threads: number; maxColumns?: number },
): Promise<ImageReader> {
  const ocr = await openOcr(ocrFiles(settings), threads);

  return {
    async read(source, { firstPicture = 0, signal } = {}) {
      const [parts, url] = source.kind === 'image' ? [[source.bytes], source.url] : [source.parts, null];
      signal?.throwIfAborted();
      let blocks: Block[] = [];
      let [unread, columnsLeft, nextPicture, isCutShort] = [0, maxColumns, firstPicture, false];
      for (const sheet of stitch(await decodeParts(parts))) {
        const seen = await ocr(sheet.picture, { maxColumns: columnsLeft, signal });
        const laidOut = layOut(seen, sheet.picture);
        // The shopper has no copy of a linked picture, so it has no number.
        blocks = appendScreen(blocks, url ? laidOut : placeOnParts(laidOut, sheet, nextPicture));
        nextPicture += sheet.parts.length;
        unread = Math.max(unread, seen.unread);
        columnsLeft -= seen.columns;
        isCutShort = seen.isCutShort;
        if (isCutShort) break;
      }
      if (url) blocks.unshift({ text: url, role: 'address' });
      return { source: 'image', url, blocks, extent: isCutShort ? 'broken' : 'partial', unread };
    },
  };
}
