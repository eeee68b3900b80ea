import sharp from 'sharp';

/** A small screenshot with these lines on it, or a blank one. */
export function pictureOf(...lines) {
  const text = lines.map((line, index) => `<text x="24" y="${70 + 60 * index}">${line}</text>`).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="740" height="400">
    <rect width="100%" height="100%" fill="white"/>
    <g font-family="Liberation Sans, Arial, sans-serif" font-size="28">${text}</g></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
