import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

/** Browsers also honour a <meta charset> that comes later than the first kilobyte. */
const SNIFFED_BYTES = 16_384;

/** The HTML standard's decoding, which unlike a TextDecoder accepts every encoding that a page may name. */
export const decodePage = ({ bytes, charset }: { bytes: Uint8Array; charset?: string }): string =>
  legacyHookDecode(
    bytes,
    getEncoding(bytes, {
      transportLayerEncodingLabel: charset,
      defaultEncoding: 'utf-8',
      maxBytes: SNIFFED_BYTES,
    }),
  );
