import { readFileSync } from 'node:fs';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { box, DESKTOP, draw, openTestReader, PHONE, screenshot, text } from '../../testing/pictures.ts';

let read;
beforeAll(async () => {
  read = await openTestReader();
});

const CANVAS = { width: 740, height: 600 };
const offer = (fill = '#111') => [
  text(60, 120, 'Walnut desk organiser', { size: 40, fill }),
  text(400, 480, 'Only 2 left today', { fill }),
];
const drawOffer = (fill, ground = '#fff') => draw(offer(fill), { ...CANVAS, ground });

/** The same drawing, encoded with `heif-enc`. */
const heicOffer = readFileSync(new URL('testing/offer.heic', import.meta.url));

/** The middle of "left" in `offer`. */
const LEFT = { x: 514 / CANVAS.width, y: 470 / CANVAS.height };

function boxOfWord(blocks, wanted) {
  const words = blocks.flatMap((block) => block.words.map((word) => ({ ...word, in: block.text })));
  return words.find((word) => word.in.slice(word.start, word.end) === wanted).box;
}

function expectOffer(blocks, point = LEFT) {
  expect(blocks.map((block) => block.text)).toEqual(['Walnut desk organiser', 'Only 2 left today']);
  const { x, y, w, h } = boxOfWord(blocks, 'left');
  expect(Math.hypot(x + w / 2 - point.x, y + h / 2 - point.y)).toBeLessThan(0.015);
  expect(w * h).toBeLessThan(0.008);
}

const turned = async (degrees) =>
  sharp(await drawOffer().png().toBuffer()).rotate(degrees, { background: '#fff' });

describe('the same offer is read, with its boxes in place, from', () => {
  const leaves = Array.from({ length: 60 }, (_, index) => {
    const fill = ['#24451f', '#5a4122', '#1d3b52', '#4d6b2e'][index % 4];
    return `<circle cx="${(index * 197) % 740}" cy="${(index * 131) % 600}" r="${30 + (index % 5) * 18}" fill="${fill}"/>`;
  });

  test.each(
    Object.entries({
      JPEG: () => drawOffer().jpeg(),
      PNG: () => drawOffer().png(),
      WebP: () => drawOffer().webp(),
      'a palette PNG': () => drawOffer().png({ palette: true }),
      'a 16-bit PNG': () => drawOffer().toColourspace('rgb16').png(),
      'a grey PNG with transparency': () => drawOffer('#111', 'none').toColourspace('b-w').png(),
      'a CMYK JPEG': () => drawOffer().flatten().toColourspace('cmyk').jpeg(),
      'dark text on transparency': () => drawOffer('#000', 'none').png(),
      'light text on transparency': () => drawOffer('#fff', 'none').png(),
      'both on transparency': () =>
        draw([offer('#000')[0], offer('#fff')[1]], { ...CANVAS, ground: 'none' }).png(),
      'dark mode': () => drawOffer('#ddd', '#0a0a0a').jpeg(),
      'white on colour': () => drawOffer('#fff', '#e11d48').jpeg(),
      'white on a photo': () => draw([...leaves, ...offer('#fff')], { ...CANVAS, ground: '#333' }).jpeg(),
      'a 12-megapixel photo': () => drawOffer().resize(3900).jpeg(),
      'a thumbnail': () => drawOffer().resize(330).jpeg(),
      'a JPEG turned by EXIF': async () => (await turned(270)).withMetadata({ orientation: 6 }).jpeg(),
    }),
  )('%s', async (_, make) => expectOffer(await read((await make()).toBuffer())));

  test('HEIC', async () => expectOffer(await read(heicOffer)));

  test.each([
    [90, { x: 1 - LEFT.y, y: LEFT.x }],
    [180, { x: 1 - LEFT.x, y: 1 - LEFT.y }],
    [270, { x: LEFT.y, y: 1 - LEFT.x }],
  ])('a photo that lies at %i degrees without saying so', async (degrees, point) => {
    expectOffer(await read((await turned(degrees)).jpeg().toBuffer()), point);
  });

  test.each([-14, 3, 9])('a photo slanted by %i degrees', async (degrees) => {
    const slanted = `<g transform="rotate(${degrees} 514 470)">${offer().join('')}</g>`;
    expectOffer(await read(draw([slanted], CANVAS).blur(0.9).jpeg({ quality: 60 }).toBuffer()));
  });
});

test('reads small print on a desktop screenshot', async () => {
  const parts = [
    box(100, 120, 600, 600, '#cbd5e1'),
    text(820, 170, 'Linen duvet cover', { size: 28 }),
    text(820, 400, 'Low stock: 4 remaining in this colour', { size: 11, fill: '#b91c1c' }),
  ];
  const blocks = await read(screenshot(parts, DESKTOP));
  expect(blocks.map((block) => block.text)).toContain('Low stock: 4 remaining in this colour');
});

test('reads every row of a scrolling capture once, across the seams of its tiles', async () => {
  const rows = Array.from({ length: 27 }, (_, index) => `Shelf number ${index + 10}`);
  const parts = rows.map((row, index) => text(40, 10 + 256 * (index + 1), row, { size: 26 }));
  const blocks = await read(screenshot(parts, { width: 740, height: 7200 }));
  expect(blocks.map((block) => block.text)).toEqual(rows);
  expect(blocks.at(-1).box.y).toBeCloseTo((256 * 27 - 12) / 7200, 2);
});

test('a blank picture has no blocks', async () => {
  expect(await read(screenshot([]))).toEqual([]);
  expect(await read(screenshot([], { width: 1, height: 1 }))).toEqual([]);
});

test('the address of a linked picture comes first, without a box', async () => {
  const url = 'https://pictures.example/offer.png';
  expect((await read(drawOffer().png().toBuffer(), { url }))[0]).toEqual({ text: url, role: 'address' });
});

test('stops when the check is cancelled midway', async () => {
  const bytes = await screenshot(offer(), PHONE);
  const cancel = new AbortController();
  const reading = read(bytes, { signal: cancel.signal });
  setImmediate(() => cancel.abort());
  await expect(reading).rejects.toMatchObject({ name: 'AbortError' });
});

describe('refuses', () => {
  const half = async (image) => {
    const bytes = await image.toBuffer();
    return bytes.subarray(0, bytes.length >> 1);
  };
  const expectProblem = (bytes, code) => expect(read(bytes)).rejects.toMatchObject({ body: { code } });

  test.each(
    Object.entries({
      nothing: () => new Uint8Array(),
      text: () => Buffer.from('not a picture'),
      SVG: () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      TIFF: () => drawOffer().tiff().toBuffer(),
      'half a JPEG': () => half(drawOffer().jpeg()),
      'half a PNG': () => half(drawOffer().png()),
      'half a WebP': () => half(drawOffer().webp()),
      'half a HEIC': () => heicOffer.subarray(0, 1200),
    }),
  )('%s as no picture', (_, make) => expectProblem(make(), 'invalid_image'));

  test('256 megapixels by the header alone', async () => {
    const png = await drawOffer().png().toBuffer();
    png.writeUInt32BE(16_000, 16);
    png.writeUInt32BE(16_000, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    await expectProblem(png, 'too_large');
  });

  test('fewer megapixels in a format that must be decoded whole', async () => {
    const png = await drawOffer().ensureAlpha().toColourspace('rgb16').png({ progressive: true }).toBuffer();
    png.writeUInt32BE(7000, 16);
    png.writeUInt32BE(7000, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    await expect(read(png)).rejects.toThrow('more than 31 megapixels');
  });

  test('a capture too long to read', () =>
    expectProblem(screenshot([], { width: 400, height: 24_000 }), 'too_large'));
});
