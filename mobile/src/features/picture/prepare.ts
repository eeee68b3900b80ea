import { MAX_IMAGE_BYTES, MAX_IMAGE_SIDE } from '@contract';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { Failure } from '@/api';
import { localFile } from '@/storage/localFile';

interface Size {
  width: number;
  height: number;
}
export interface FullPicture extends Size {
  uri: string;
}

/** A picture as it will be sent. It is redrawn from its pixels, so no location or other metadata is in it. */
export interface Picture {
  uri: string;
  mimeType: string;
  /** The full-size copy of a scrolling capture, kept so that a part can be cut from it. */
  long: FullPicture | null;
  cropped: boolean;
}

/** Taller than any phone's screen. Shrunk to fit, such a capture's text gets too small to read. */
const LONG_RATIO = 2.6;
/** The shape of the part that is cut out: about one phone screen. */
export const CROP_RATIO = 2.1;

const PNG = { format: SaveFormat.PNG };
const JPEGS = [0.9, 0.75, 0.6, 0.4].map((compress) => ({ format: SaveFormat.JPEG, compress }));

export async function preparePicture(uri: string, mimeType?: string): Promise<Picture> {
  try {
    const original = await ImageManipulator.manipulate(uri).renderAsync();
    const { width, height } = original;
    // PNG keeps small text sharp and transparency, which JPEG would turn black.
    const formats = /jpe?g|hei[cf]/.test(mimeType ?? '') ? JPEGS : [PNG, ...JPEGS];
    const isLong = height > MAX_IMAGE_SIDE && height / width > LONG_RATIO;
    const long = isLong ? await original.saveAsync(formats[0]) : null;
    return { ...(await shrink(original, formats)), long, cropped: false };
  } catch (error) {
    throw error instanceof Failure ? error : new Failure('invalid_image');
  }
}

/** `position` runs from 0, the top of the capture, to 1, its end. */
export async function cropPicture(long: FullPicture, position: number): Promise<Picture> {
  const height = Math.round(long.width * CROP_RATIO);
  const originY = Math.round((long.height - height) * Math.min(1, Math.max(0, position)));
  const part = await ImageManipulator.manipulate(long.uri)
    .crop({ originX: 0, originY, width: long.width, height })
    .renderAsync();
  return { ...(await shrink(part, [PNG, ...JPEGS])), long, cropped: true };
}

async function shrink(image: ImageRef, formats: { format: SaveFormat; compress?: number }[]) {
  const scale = MAX_IMAGE_SIDE / Math.max(image.width, image.height);
  const scaled = (length: number) => Math.max(1, Math.round(length * scale));
  const fitted =
    scale >= 1
      ? image
      : await ImageManipulator.manipulate(image)
          .resize({ width: scaled(image.width), height: scaled(image.height) })
          .renderAsync();

  for (const options of formats) {
    const { uri } = await fitted.saveAsync(options);
    if ((await localFile.byteSize(uri)) < MAX_IMAGE_BYTES)
      return { uri, mimeType: `image/${options.format}` };
    localFile.discard(uri);
  }
  throw new Failure('too_large');
}
