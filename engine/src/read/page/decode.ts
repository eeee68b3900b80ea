import { decodeBuffer } from 'encoding-sniffer';

/** Browsers also honour a <meta charset> that comes later than the first kilobyte. */
const SNIFFED_BYTES = 16_384;

export const decodePage = ({ bytes, charset }: { bytes: Uint8Array; charset?: string }): string =>
  decodeBuffer(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), {
    transportLayerEncodingLabel: charset,
    defaultEncoding: 'utf-8',
    maxBytes: SNIFFED_BYTES,
  });
