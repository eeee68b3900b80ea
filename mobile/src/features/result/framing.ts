import type { EvidenceBox } from '@contract';

interface Size {
  width: number;
  height: number;
}
interface Rect extends Size {
  x: number;
  y: number;
}

/** Where the picture and its highlights go on a canvas of this height. */
export interface Framing {
  height: number;
  picture: Rect;
  highlights: Rect[];
}

const CONTEXT = 30;
/** Also the height of nearly every crop, since most quotes are one line. */
export const MIN_HEIGHT = 96;
const MAX_HEIGHT = 280;
const HIGHLIGHT_PADDING = 4;
/** Small words are enlarged towards this height, but never so far that the picture turns to blur. */
const LEGIBLE_HEIGHT = 20;
const MAX_SCALE = 1.5;

const clamp = (value: number, least: number, most: number) => Math.min(most, Math.max(least, value));

function highlight(box: EvidenceBox, picture: Rect, canvas: Size): Rect {
  const span = (origin: number, length: number, start: number, extent: number, limit: number) => {
    const from = Math.max(1, origin + start * length - HIGHLIGHT_PADDING);
    return [
      from,
      Math.min(limit - 1, origin + (start + extent) * length + HIGHLIGHT_PADDING) - from,
    ] as const;
  };
  const [x, width] = span(picture.x, picture.width, box.x, box.w, canvas.width);
  const [y, height] = span(picture.y, picture.height, box.y, box.h, canvas.height);
  return { x, y, width, height };
}

export function frameWhole(image: Size, boxes: EvidenceBox[], width: number): Framing {
  const picture = { x: 0, y: 0, width, height: (width * image.height) / image.width };
  return {
    height: picture.height,
    picture,
    highlights: boxes.map((box) => highlight(box, picture, picture)),
  };
}

/** The whole box, as large as is useful, with enough around it to recognise the place. */
export function frameCrop(image: Size, box: EvidenceBox, width: number): Framing {
  const words = { width: box.w * image.width, height: box.h * image.height };
  const fillWidth = width / image.width;
  const legible = Math.min(LEGIBLE_HEIGHT / words.height, MAX_SCALE, (width - CONTEXT) / words.width);
  const scale = Math.min(Math.max(fillWidth, legible), (MAX_HEIGHT - CONTEXT) / words.height);

  const drawn = { width: image.width * scale, height: image.height * scale };
  const height = Math.min(drawn.height, clamp(words.height * scale + 2 * CONTEXT, MIN_HEIGHT, MAX_HEIGHT));
  const centreOn = (middle: number, length: number, room: number) =>
    length < room ? (room - length) / 2 : clamp(room / 2 - middle * length, room - length, 0);
  const picture = {
    x: centreOn(box.x + box.w / 2, drawn.width, width),
    y: centreOn(box.y + box.h / 2, drawn.height, height),
    ...drawn,
  };
  return { height, picture, highlights: [highlight(box, picture, { width, height })] };
}
