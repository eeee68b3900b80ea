import { fileTypeFromBuffer } from 'file-type';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { MAX_PICTURE_PARTS, Problem } from '#contract';
import type { Picture } from './picture.ts';

const MAX_MEGAPIXELS = 64;
/** Some formats are decoded whole before they can be reduced, and get fewer megapixels to stay within this. */
const MAX_DECODING_MEGABYTES = 250;
/** The planes and the pixels in the decoder's memory, and our copy. */
const HEIC_BYTES_PER_PIXEL = 10;
/** A full HD screen is read pixel for pixel; anything larger is reduced to as many pixels. */
const READING_PIXELS = 1920 * 1080;
/** Small pictures are enlarged towards this, because the detector misses very small letters. */
const COMFORTABLE_SIDE = 1400;
/** A picture this many times taller than wide is a scrolling capture, and keeps a legible width. */
const SCROLLING_RATIO = 2.5;
const SCROLLING_WIDTH = 1200;
const MAX_HEIGHT = 20_000;
const MAX_WIDTH = 4000;
/** Of all the parts together. A longer capture is read narrower, down to 775 px. */
const MAX_READING_PIXELS = 12e6;

// Each picture is read once, so a cache would only hold memory.
sharp.cache(false);

interface Opened {
  image: Sharp;
  width: number;
  height: number;
}

/** Parts of one width stay so, however their heights differ, or their overlaps would not match. */
export async function decodeParts(parts: Uint8Array[]): Promise<Picture[]> {
  if (parts.length < 1 || parts.length > MAX_PICTURE_PARTS) {
    throw new Problem('invalid_request', `Send one to ${MAX_PICTURE_PARTS} parts of a capture.`);
  }
  const scaleByWidth = new Map<number, number>();
  let rows = 0;
  const sizeOf = (width: number, height: number) => {
    const scale = scaleByWidth.get(width) ?? readingScale(width, height);
    scaleByWidth.set(width, scale);
    rows += height * scale;
    if (rows > MAX_HEIGHT || rows * width * scale > MAX_READING_PIXELS + 1) {
      throw new Problem('too_large', 'This capture is too long to read. Crop it to the part with the offer.');
    }
    return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
  };
  const pictures: Picture[] = [];
  for (const bytes of parts) pictures.push(await decodePicture(bytes, sizeOf));
  return pictures;
}

/** Gives upright, opaque sRGB pixels at the size at which they are read. */
async function decodePicture(
  bytes: Uint8Array,
  sizeOf: (width: number, height: number) => { width: number; height: number },
): Promise<Picture> {
  try {
    const { image, width, height } = await open(bytes);
    const { data, info } = await image
      .resize({ ...sizeOf(width, height), fit: 'fill' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    if (info.channels === 3) return { data, width: info.width, height: info.height };
    const opaque = sharp(data, { raw: { width: info.width, height: info.height, channels: 4 } }).flatten({
      background: backdropFor(data),
    });
    return { data: await opaque.raw().toBuffer(), width: info.width, height: info.height };
  } catch (error) {
    if (error instanceof Problem) throw error;
    throw new Problem('invalid_image', 'This picture is damaged or incomplete. Take the screenshot again.');
  }
}

async function open(bytes: Uint8Array): Promise<Opened> {
  switch ((await fileTypeFromBuffer(bytes))?.ext) {
    case 'jpg':
    case 'png':
    case 'apng':
    case 'webp': {
      const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
      const metadata = await image.metadata();
      const { width, height } = metadata.autoOrient;
      refuseHuge(width, height, bytesHeldPerPixel(metadata));
      return { image, width, height };
    }
    case 'heic':
      return withQuietStdout(() => openHeic(bytes));
    default:
      throw new Problem('invalid_image', 'This is not a JPEG, PNG, HEIC or WebP picture.');
  }
}

/** What `decodeHeic.all` gives. Its published types leave out the sizes and `dispose`. */
type HeicImages = { width: number; height: number; decode(): Promise<{ data: Uint8ClampedArray }> }[] & {
  dispose(): void;
};

async function openHeic(buffer: Uint8Array): Promise<Opened> {
  const { default: decodeHeic } = await import('heic-decode');
  const images = (await decodeHeic.all({ buffer })) as unknown as HeicImages;
  try {
    const { width, height, decode } = images[0]!;
    refuseHuge(width, height, HEIC_BYTES_PER_PIXEL);
    return { image: sharp((await decode()).data, { raw: { width, height, channels: 4 } }), width, height };
  } finally {
    images.dispose();
  }
}

const { log } = console;

/** libheif reports a damaged file with console.log, which would break the terminal's JSON. */
async function withQuietStdout<Result>(work: () => Promise<Result>): Promise<Result> {
  console.log = () => {};
  try {
    return await work();
  } finally {
    console.log = log;
  }
}

/** Plain JPEG and PNG are reduced as they stream in, and hold next to nothing. */
function bytesHeldPerPixel({ format, isProgressive, channels, depth, chromaSubsampling }: Metadata): number {
  if (format === 'webp') return 4;
  if (format === 'png') return isProgressive ? channels * (depth === 'ushort' ? 2 : 1) : 0;
  return isProgressive ? 2 * (chromaSubsampling === '4:2:0' ? 1.5 : channels) : 0;
}

function refuseHuge(width: number, height: number, bytesPerPixel: number): void {
  const megapixels = Math.min(MAX_MEGAPIXELS, Math.floor(MAX_DECODING_MEGABYTES / bytesPerPixel));
  if (width * height > megapixels * 1e6) {
    throw new Problem(
      'too_large',
      `This picture has more than ${megapixels} megapixels. Send a smaller one.`,
    );
  }
}

function readingScale(width: number, height: number): number {
  const enlarged = Math.min(2, Math.max(1, COMFORTABLE_SIDE / Math.max(width, height)));
  return height > SCROLLING_RATIO * width
    ? Math.min(enlarged, SCROLLING_WIDTH / width, Math.sqrt(MAX_READING_PIXELS / (width * height)))
    : Math.min(enlarged, Math.sqrt(READING_PIXELS / (width * height)), MAX_WIDTH / width);
}

/** Picks a ground on which whatever borders on transparency shows, be it dark text, light text or both. */
function backdropFor(rgba: Uint8Array): string {
  let [light, dark] = [0, 0];
  for (let at = 4; at < rgba.length; at += 4) {
    if (rgba[at + 3]! < 128 || rgba[at - 1]! >= 128) continue;
    if (rgba[at]! + rgba[at + 1]! + rgba[at + 2]! > 3 * 160) light++;
    else dark++;
  }
  if (light <= dark / 8) return 'white';
  return dark <= light / 8 ? 'black' : '#909090';
}
