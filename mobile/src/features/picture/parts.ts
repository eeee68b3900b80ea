import { MAX_IMAGE_SIDE, MAX_PICTURE_PARTS } from '@contract';

export interface Size {
  width: number;
  height: number;
}

/** Rows of a picture, in its own pixels. */
export interface Band {
  top: number;
  height: number;
}

// Heights, as multiples of the picture's width.
/** About one phone screen. */
export const SCREEN_RATIO = 2.2;
/** Taller than any phone's screen. Past it, shrinking to fit makes text too small to read. */
const MAX_PART_RATIO = 2.6;
/** A few lines of text, so that a line which one part cuts through is whole in the next. */
const OVERLAP_RATIO = 0.2;

/** Up to the upload's longest side, a part is not shrunk at all. */
const partHeight = (width: number, ratio: number) => Math.max(MAX_IMAGE_SIDE, Math.floor(width * ratio));
const overlap = (width: number) => Math.ceil(width * OVERLAP_RATIO);

/** The most of a capture that one check can carry. */
export const sendableHeight = (width: number) =>
  MAX_PICTURE_PARTS * (partHeight(width, MAX_PART_RATIO) - overlap(width)) + overlap(width);

/** Overlapping parts of equal height that cover as much as can be sent, starting at `from` or as near as fits. */
export function cutIntoParts({ width, height }: Size, from = 0): Band[] {
  if (height <= partHeight(width, MAX_PART_RATIO)) return [{ top: 0, height }];

  const kept = Math.min(height, sendableHeight(width));
  const start = Math.round(Math.max(0, Math.min(from, height - kept)));
  const shared = overlap(width);
  const screens = Math.ceil((kept - shared) / (partHeight(width, SCREEN_RATIO) - shared));
  const count = Math.min(screens, MAX_PICTURE_PARTS);
  const each = Math.ceil((kept - shared) / count) + shared;
  return Array.from({ length: count }, (_, index) => ({
    top: start + Math.round((index * (kept - each)) / (count - 1)),
    height: each,
  }));
}
