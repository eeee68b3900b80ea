import sharp from 'sharp';
import { expect } from 'vitest';
import tokens from '../../mobile/src/theme/tokens.json';

export const plainPicture = (width, height, background = 'white') =>
  sharp({ create: { width, height, channels: 3, background } });

const MARKER = Buffer.from(tokens.colors.marker[0].slice(1), 'hex');

/** The area that the highlighter's outline encloses, or null if none is drawn. */
export async function highlightIn(png) {
  const { data, info } = await sharp(png).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const [xs, ys] = [[], []];
  for (let pixel = 0; pixel < info.width * info.height; pixel++) {
    if (!MARKER.every((level, channel) => Math.abs(data[pixel * 3 + channel] - level) < 8)) continue;
    xs.push(pixel % info.width);
    ys.push(Math.floor(pixel / info.width));
  }
  if (xs.length < 100) return null;
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return { left, top, width: Math.max(...xs) - left + 1, height: Math.max(...ys) - top + 1 };
}

/** How alike two areas look, from -1 to 1, whatever their size and brightness. */
async function likeness(...areas) {
  const [a, b] = await Promise.all(
    areas.map(async ([png, area]) => {
      const levels = await sharp(png)
        .extract(area)
        .resize(48, 8, { fit: 'fill' })
        .greyscale()
        .raw()
        .toBuffer();
      const mean = levels.reduce((sum, level) => sum + level, 0) / levels.length;
      return Array.from(levels, (level) => level - mean);
    }),
  );
  const dot = (u, v) => u.reduce((sum, value, index) => sum + value * v[index], 0);
  return dot(a, b) / Math.sqrt(dot(a, a) * dot(b, b));
}

/** The outline and its padding, on each side of the words. */
const OUTLINE = 5;

/** The canvas must highlight what lies in that box of the picture. */
export async function expectHighlightOn(canvas, picture, box) {
  await canvas.scrollIntoViewIfNeeded();
  await expect.poll(async () => highlightIn(await canvas.screenshot())).not.toBeNull();
  const drawn = await canvas.screenshot();
  const { left, top, width, height } = await highlightIn(drawn);
  const inside = {
    left: left + OUTLINE,
    top: top + OUTLINE,
    width: width - 2 * OUTLINE,
    height: height - 2 * OUTLINE,
  };

  const source = await sharp(picture).metadata();
  const words = {
    left: Math.round(box.x * source.width),
    top: Math.round(box.y * source.height),
    width: Math.round(box.w * source.width),
    height: Math.round(box.h * source.height),
  };
  expect(await likeness([drawn, inside], [picture, words])).toBeGreaterThan(0.8);
}
