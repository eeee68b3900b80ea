// Redraws assets/*.png: a price tag under a magnifying glass. Uses the root package's sharp.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const local = (path) => fileURLToPath(new URL(path, import.meta.url));
const { colors } = JSON.parse(readFileSync(local('../src/theme/tokens.json'), 'utf8'));
const [white] = colors['on-solid'];

const ground = (radius) => `<rect width="1024" height="1024" rx="${radius}" fill="${colors.action[0]}"/>`;
const mark = (scale) => `
  <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
    <g fill="none" stroke="${white}" stroke-linecap="round">
      <circle cx="468" cy="468" r="246" stroke-width="60"/>
      <path d="M664 664 790 790" stroke-width="88"/>
    </g>
    <path transform="translate(468 468) rotate(-45)" fill="${colors.marker[0]}" fill-rule="evenodd"
      d="M-112-88H52q14 0 24 10l64 62q16 16 0 32l-64 62q-10 10-24 10H-112q-26 0-26-26V-62q0-26 26-26Z
         M44 0a22 22 0 1 0 44 0a22 22 0 1 0-44 0Z"/>
  </g>`;
const draw = (shapes) =>
  sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${shapes}</svg>`));

await draw(ground(0) + mark(1))
  .removeAlpha()
  .toFile(local('../assets/icon.png'));
await draw(mark(0.64)).toFile(local('../assets/icon-foreground.png'));
await draw(ground(230) + mark(1))
  .resize(512)
  .toFile(local('../assets/splash.png'));
