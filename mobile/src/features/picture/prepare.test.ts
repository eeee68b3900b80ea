import { MAX_IMAGE_BYTES } from '@contract';
import { device } from '@/testing/device';
import { cropPicture, preparePicture } from './prepare';

beforeEach(() => device.reset());

function prepare(width, height, mimeType = 'image/png') {
  device.files.set('file:///picked', { width, height });
  return preparePicture('file:///picked', mimeType);
}

test('even a small picture is redrawn, so that its metadata stays behind, and it is never enlarged', async () => {
  const {
    parts: [{ uri }],
  } = await prepare(640, 480, 'image/jpeg');
  expect(uri).not.toBe('file:///picked');
  expect(device.files.get(uri)).toMatchObject({ width: 640, height: 480 });
});

test('quality is lowered only as far as the size limit needs', async () => {
  device.sizeOf = ({ compress = 1 }) => (compress > 0.75 ? MAX_IMAGE_BYTES : compress * 1000);
  const {
    parts: [{ uri, mimeType }],
  } = await prepare(3000, 3000);
  expect(mimeType).toBe('image/jpeg');
  expect(device.files.get(uri).size).toBe(750);
  expect(device.files.size).toBe(2);
});

test.each([
  [1080, 2520, 1],
  [2560, 1440, 1],
  [390, 1500, 1],
  [1080, 6000, 3],
  [1170, 5 * 2532, 5],
  [1080, 5 * 2520, 5],
])('%i by %i is sent whole, in %i parts that keep to the limit', async (width, height, count) => {
  const { parts, tooLong } = await prepare(width, height);
  expect([parts.length, tooLong]).toEqual([count, null]);
  for (const { uri } of parts) expect(device.files.get(uri).height).toBeLessThanOrEqual(1600);
});

test('a longer capture keeps a full-size copy, from which five other parts can be cut', async () => {
  const { tooLong } = await prepare(1080, 20_000);
  const { parts } = await cropPicture(tooLong, 5000);
  expect(parts.map(({ uri }) => device.files.get(uri))).toMatchObject(
    Array(5).fill({ width: 615, height: 1600 }),
  );
});
