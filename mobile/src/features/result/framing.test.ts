import { frameCrop } from './framing';

const images = [
  { width: 739, height: 1600 },
  { width: 1600, height: 900 },
  { width: 300, height: 40 },
];
const spans = [
  [0, 0.01],
  [0.4, 0.2],
  [0.98, 0.02],
  [0, 1],
];
const boxes = spans.flatMap(([x, w]) => spans.map(([y, h]) => ({ x, y, w, h })));

test.each(images)('on a $width by $height picture, the whole box is always inside the crop', (image) => {
  for (const box of boxes) {
    const { height, picture } = frameCrop(image, box, 256);
    expect(picture.width / picture.height).toBeCloseTo(image.width / image.height);
    expect(picture.x + box.x * picture.width).toBeGreaterThan(-0.01);
    expect(picture.x + (box.x + box.w) * picture.width).toBeLessThan(256.01);
    expect(picture.y + box.y * picture.height).toBeGreaterThan(-0.01);
    expect(picture.y + (box.y + box.h) * picture.height).toBeLessThan(height + 0.01);
  }
});

test('small print on a desktop screenshot is enlarged until it can be read', () => {
  const box = { x: 0.7, y: 0.5, w: 0.08, h: 0.016 };
  expect(box.h * frameCrop(images[1], box, 326).picture.height).toBeCloseTo(20);
});
