import type { Region } from '../geometry.ts';
import type { Picture } from '../picture.ts';
import type { Recognise } from './recogniser.ts';
import { cutStrip } from './strip.ts';

const SAMPLE_LINES = 3;
/** A mean confidence that text read the wrong way up never reaches. */
const CLEARLY_UPRIGHT = 0.93;

export function turnedBy(region: Region, quarters: number): Region {
  const { width, height } = quarters % 2 === 0 ? region : { width: region.height, height: region.width };
  return { ...region, width, height, angle: region.angle + (quarters * Math.PI) / 2 };
}

/** By how many clockwise quarter turns the text lies, as when a phone held flat guessed its orientation wrongly. */
export async function findQuarterTurns(picture: Picture, regions: Region[], recognise: Recognise) {
  const linesAt = (quarters: number) =>
    regions.map((region) => turnedBy(region, quarters)).filter(({ width, height }) => width > 3 * height);
  const lengthAt = (quarters: number) => linesAt(quarters).reduce((sum, line) => sum + line.width, 0);
  const legibilityAt = async (quarters: number) => {
    const distance = (line: Region) => Math.abs(line.width / line.height - 8);
    const lines = linesAt(quarters).sort((a, b) => distance(a) - distance(b));
    let [total, count] = [0, 0];
    for (const line of lines.slice(0, SAMPLE_LINES)) {
      const glyphs = await recognise(cutStrip(picture, line));
      total += glyphs.reduce((sum, glyph) => sum + glyph.confidence, 0);
      count += Math.max(glyphs.length, line.width / line.height);
      if (total / count > CLEARLY_UPRIGHT) break;
    }
    return total / (count || 1);
  };

  const first = lengthAt(1) > 2 * lengthAt(0) ? 1 : 0;
  const legibility = await legibilityAt(first);
  return legibility < CLEARLY_UPRIGHT && (await legibilityAt(first + 2)) > legibility + 0.1
    ? first + 2
    : first;
}
