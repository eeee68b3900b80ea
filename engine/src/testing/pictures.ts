import sharp from 'sharp';
import { openImageReader } from '../read/image/index.ts';
import { prepareOcrModels } from '../read/image/models.ts';
import { engineSettings, parseSettings } from '../settings.ts';

export const PHONE = { width: 740, height: 1600 };
export const DESKTOP = { width: 1600, height: 900 };

const escape = (words) => words.replace(/&/g, '&amp;').replace(/</g, '&lt;');

/** One line of text with its baseline at y. `~~` marks what is struck, and `^^` what is small and raised. */
export function text(x, y, words, style = {}) {
  const {
    size = 30,
    fill = '#111',
    bold = false,
    anchor = 'start',
    font = 'Liberation Sans',
    spacing = 0,
  } = style;
  const marked = escape(words)
    .replace(/~~(.+?)~~/g, `<tspan text-decoration="line-through" fill="#777" font-weight="400">$1</tspan>`)
    .replace(
      /\^\^(.+?)\^\^/g,
      `<tspan font-size="${size * 0.55}" baseline-shift="${size * 0.33}">$1</tspan>`,
    );
  return `<text x="${x}" y="${y}" font-family="${font}, sans-serif" font-size="${size}" fill="${fill}"
    font-weight="${bold ? 700 : 400}" text-anchor="${anchor}" letter-spacing="${spacing}">${marked}</text>`;
}

/** Lines under one another, at a paragraph's spacing. */
export const lines = (x, y, rows, style = {}) =>
  rows.map((row, index) => text(x, y + index * 1.35 * (style.size ?? 30), row, style)).join('');

export const box = (x, y, width, height, fill, { radius = 0, stroke = 'none' } = {}) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}" stroke="${stroke}" stroke-width="2"/>`;

export const statusBar = (style = {}) =>
  text(40, 52, '9:41', { bold: true, ...style }) + text(700, 52, '5G 81%', { anchor: 'end', ...style });

/** A sharp image of the parts. A ground of 'none' leaves it transparent. */
export const draw = (parts, { width, height, ground = '#fff' } = PHONE) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${box(0, 0, width, height, ground)}${parts.join('')}</svg>`,
    ),
  );

/** As the app would send it. */
export const screenshot = (parts, canvas = PHONE) => draw(parts, canvas).jpeg({ quality: 85 }).toBuffer();

/** Gives a function from a source to its listing, on the real models. */
export async function openTestListingReader(options = {}) {
  const settings = parseSettings(engineSettings, process.env);
  await prepareOcrModels(settings);
  return (await openImageReader(settings, { threads: 2, ...options })).read;
}

/** Gives a function from a picture's bytes to its blocks. */
export async function openTestReader() {
  const read = await openTestListingReader();
  return async (bytes, { url = null, signal = undefined } = {}) =>
    (await read({ kind: 'image', bytes: await bytes, url }, { signal })).blocks;
}
