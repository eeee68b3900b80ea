import { MAX_IMAGE_BYTES, MAX_IMAGE_SIDE } from '@contract';
import { ImageManipulator, SaveFormat, type ImageRef, type SaveOptions } from 'expo-image-manipulator';
import { Failure, type PictureFile } from '@/api';
import { localFile } from '@/storage/localFile';
import { cutIntoParts, sendableHeight, type Band, type Size } from './parts';

export interface FullPicture extends Size {
  uri: string;
}

/** A picture as it will be sent. It is redrawn from its pixels, so no location or other metadata is in it. */
export interface Picture {
  /** Top first. Only a scrolling capture has more than one. */
  parts: PictureFile[];
  /** The full-size copy of a capture too long to send whole, kept so that another stretch can be cut from it. */
  tooLong: FullPicture | null;
  cropped: boolean;
}

const PNG = { format: SaveFormat.PNG };
const JPEGS = [0.9, 0.75, 0.6, 0.4].map((compress) => ({ format: SaveFormat.JPEG, compress }));

export async function preparePicture(uri: string, mimeType?: string): Promise<Picture> {
  try {
    const original = await ImageManipulator.manipulate(uri).renderAsync();
    // PNG keeps small text sharp and transparency, which JPEG would turn black.
    const formats = /jpe?g|hei[cf]/.test(mimeType ?? '') ? JPEGS : [PNG, ...JPEGS];
    const tooLong =
      original.height > sendableHeight(original.width) ? await original.saveAsync(formats[0]) : null;
    return { parts: await saveParts(original, cutIntoParts(original), formats), tooLong, cropped: false };
  } catch (error) {
    throw error instanceof Failure ? error : new Failure('invalid_image');
  }
}

/** Keeps as much as can be sent, from the row `top` down. */
export async function cropPicture(tooLong: FullPicture, top: number): Promise<Picture> {
  const original = await ImageManipulator.manipulate(tooLong.uri).renderAsync();
  const parts = await saveParts(original, cutIntoParts(original, top), [PNG, ...JPEGS]);
  return { parts, tooLong, cropped: true };
}

/** Deletes the picture's files, except those that its `successor` still needs. */
export function discardPicture({ parts, tooLong }: Picture, successor?: Picture | null) {
  for (const { uri } of parts) localFile.discard(uri);
  if (tooLong && tooLong !== successor?.tooLong) localFile.discard(tooLong.uri);
}

async function saveParts(image: ImageRef, bands: Band[], formats: SaveOptions[]) {
  const parts: PictureFile[] = [];
  // One at a time, since each is a whole bitmap in memory.
  for (const band of bands) parts.push(await saveSmall(await fitBand(image, band), formats));
  return parts;
}

async function fitBand(image: ImageRef, { top, height }: Band): Promise<ImageRef> {
  const { width } = image;
  const scale = MAX_IMAGE_SIDE / Math.max(width, height);
  const scaled = (length: number) => Math.max(1, Math.round(length * scale));
  const band = ImageManipulator.manipulate(image).crop({ originX: 0, originY: top, width, height });
  return (scale < 1 ? band.resize({ width: scaled(width), height: scaled(height) }) : band).renderAsync();
}

async function saveSmall(image: ImageRef, formats: SaveOptions[]): Promise<PictureFile> {
  for (const options of formats) {
    const { uri } = await image.saveAsync(options);
    if ((await localFile.byteSize(uri)) < MAX_IMAGE_BYTES)
      return { uri, mimeType: `image/${options.format}` };
    localFile.discard(uri);
  }
  throw new Failure('too_large');
}
