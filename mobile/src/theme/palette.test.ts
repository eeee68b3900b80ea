import { palettes } from './palette';
import { tones } from './tones';

function luminance(hex) {
  const [r, g, b] = [...Buffer.from(hex.slice(1), 'hex')]
    .map((level) => level / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

const pairs = [
  ...['page', 'card', 'inset', 'grey-tint'].flatMap((ground) =>
    ['ink', 'muted'].map((text) => [text, ground]),
  ),
  ...Object.keys(tones).flatMap((tone) => [
    ...[`${tone}-tint`, 'card', 'page'].map((ground) => [`${tone}-ink`, ground]),
    ['ink', `${tone}-tint`],
  ]),
  ['on-solid', 'action'],
  ['on-solid', 'red'],
  ['ink', 'marker-tint'],
];

test.each(['light', 'dark'])('all text meets WCAG AA in %s', (scheme) => {
  const tooFaint = pairs.filter((pair) => {
    const [darker, lighter] = pair.map((role) => luminance(palettes[scheme][role])).sort((a, b) => a - b);
    return (lighter + 0.05) / (darker + 0.05) < 4.5;
  });
  expect(tooFaint).toEqual([]);
});
