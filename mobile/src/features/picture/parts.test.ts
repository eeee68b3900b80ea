import { MAX_PICTURE_PARTS } from '@contract';
import { cutIntoParts, sendableHeight } from './parts';

test.each([320, 393, 750, 1179, 1440])(
  'at %i wide, parts cover all that can be sent and overlap',
  (width) => {
    for (let height = 100; height < 20 * width; height += 97) {
      const parts = cutIntoParts({ width, height });
      const ends = parts.map((part) => part.top + part.height);
      expect(parts.length).toBeLessThanOrEqual(MAX_PICTURE_PARTS);
      expect([parts[0].top, ends.at(-1)]).toEqual([0, Math.min(height, sendableHeight(width))]);
      parts.slice(1).forEach(({ top }, above) => expect(ends[above] - top).toBeGreaterThan(0.19 * width));
    }
  },
);

test('a crop that starts too low moves up, so that it keeps as much as can be sent', () => {
  const parts = cutIntoParts({ width: 1000, height: 20_000 }, 19_000);
  expect([parts[0].top, parts[4].top + parts[4].height]).toEqual([20_000 - sendableHeight(1000), 20_000]);
});
