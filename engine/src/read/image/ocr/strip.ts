import { centreX, centreY, heightOf, type Rect, type Region, turn, widthOf } from '../geometry.ts';
import { clamp, type Picture } from '../picture.ts';

export const STRIP_HEIGHT = 48;
const MAX_STRIP_WIDTH = 4800;

/** A region of the picture, levelled and scaled to the height that the recogniser reads. */
export interface Strip extends Picture {
  region: Region;
}

export const stripWidth = (region: Region): number =>
  clamp(Math.round((STRIP_HEIGHT * region.width) / region.height), 8, MAX_STRIP_WIDTH);

export function cutStrip(picture: Picture, region: Region): Strip {
  const width = stripWidth(region);
  const data = new Uint8Array(3 * width * STRIP_HEIGHT);
  const [cos, sin] = [Math.cos(region.angle), Math.sin(region.angle)];
  const source = picture.data;
  let next = 0;
  for (let row = 0; row < STRIP_HEIGHT; row++) {
    const across = ((row + 0.5) / STRIP_HEIGHT - 0.5) * region.height;
    for (let column = 0; column < width; column++) {
      const along = ((column + 0.5) / width - 0.5) * region.width;
      const x = clamp(region.x + along * cos - across * sin, 0, picture.width - 1);
      const y = clamp(region.y + along * sin + across * cos, 0, picture.height - 1);
      // Plain variables, since this runs for every pixel of every line.
      const left = Math.floor(x);
      const top = Math.floor(y);
      const partX = x - left;
      const partY = y - top;
      const corner = 3 * (top * picture.width + left);
      const right = partX ? 3 : 0;
      const down = partY ? 3 * picture.width : 0;
      for (let at = corner; at < corner + 3; at++) {
        const upper = source[at]! * (1 - partX) + source[at + right]! * partX;
        const lower = source[at + down]! * (1 - partX) + source[at + down + right]! * partX;
        data[next++] = upper * (1 - partY) + lower * partY + 0.5;
      }
    }
  }
  return { data, width, height: STRIP_HEIGHT, region };
}

/** The same letters, set narrower. */
export function narrowed({ data, width, height }: Picture, share: number): Picture {
  const columns = Math.floor(width * share);
  const narrow = new Uint8Array(3 * columns * height);
  for (let y = 0, next = 0; y < height; y++) {
    for (let column = 0; column < columns; column++) {
      const x = Math.min(width - 2, (column + 0.5) / share - 0.5);
      const from = 3 * (y * width + Math.floor(x));
      const part = x - Math.floor(x);
      for (let at = from; at < from + 3; at++)
        narrow[next++] = data[at]! * (1 - part) + data[at + 3]! * part + 0.5;
    }
  }
  return { data: narrow, width: columns, height };
}

/** Where a part of a strip lies in the picture. */
export function regionOfPart({ region, width }: Strip, part: Rect): Region {
  const [scaleX, scaleY] = [region.width / width, region.height / STRIP_HEIGHT];
  const level = {
    x: region.x + (centreX(part) - width / 2) * scaleX,
    y: region.y + (centreY(part) - STRIP_HEIGHT / 2) * scaleY,
  };
  return {
    ...turn(level, region.angle, region),
    width: widthOf(part) * scaleX,
    height: heightOf(part) * scaleY,
    angle: region.angle,
  };
}
