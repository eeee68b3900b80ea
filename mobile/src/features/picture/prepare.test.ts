import { MAX_IMAGE_BYTES } from '@contract';
import { device } from '@/testing/device';
import { cropPicture, preparePicture } from './prepare';

beforeEach(() => device.reset());

function prepare(width, height, mimeType = 'image/png') {
  device.files.set('file:///picked', { width, height });
  return preparePicture('file:///picked', mimeType);
}

test('even a small picture is redrawn, so that its metadata stays behind, and it is never enlarged', async () => {
  const { uri } = await prepare(640, 480, 'image/jpeg');
  expect(uri).not.toBe('file:///picked');
  expect(device.files.get(uri)).toMatchObject({ width: 640, height: 480 });
});

test('quality is lowered only as far as the size limit needs', async () => {
  device.sizeOf = ({ compress = 1 }) => (compress > 0.75 ? MAX_IMAGE_BYTES : compress * 1000);
  const { uri, mimeType } = await prepare(3000, 3000);
  expect(mimeType).toBe('image/jpeg');
  expect(device.files.get(uri).size).toBe(750);
  expect(device.files.size).toBe(2);
});

test.each([
  [1080, 2520, false],
  [2560, 1440, false],
  [390, 1500, false],
  [1080, 6000, true],
  [1440, 4000, true],
])('%i by %i counts as a scrolling capture: %s', async (width, height, long) => {
  expect((await prepare(width, height)).long !== null).toBe(long);
});

test('a crop is cut from the full-size copy', async () => {
  const { long } = await prepare(1080, 9000);
  expect(device.files.get((await cropPicture(long, 1)).uri)).toMatchObject({ width: 762, height: 1600 });
});
