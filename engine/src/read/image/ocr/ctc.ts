/** The model answers once for every so many columns of a strip. */
export const FRAME_WIDTH = 8;
/** The model tends to pass over currency signs, so before a digit this much belief in one is enough. */
const FAINT_SIGN = 0.02;
/** It has seen so few rupee signs that it takes them for yen or for nothing, so belief in one counts for more. */
const RUPEE_WEIGHT = 100;

export interface Glyph {
  text: string;
  /** The strip's column at about the middle of the character. */
  x: number;
  confidence: number;
  /** How likely it is that a space comes before it. */
  spaced: number;
}

interface Frame {
  x: number;
  /** Empty for CTC's blank. */
  text: string;
  confidence: number;
  space: number;
  /** The likeliest currency sign. Its confidence is that of its being no digit, which is what a price needs. */
  sign: { text: string; belief: number; confidence: number };
}

/** Turns the recogniser's scores into characters. The alphabet opens with the blank and ends with the space. */
export function decoderFor(alphabet: string[]): (scores: Float32Array) => Glyph[] {
  const classesOf = (kind: RegExp) => alphabet.flatMap((text, index) => (kind.test(text) ? [index] : []));
  const [signs, digits] = [classesOf(/\p{Sc}/u), classesOf(/\d/)];

  return (scores) => {
    const frames = Array.from({ length: scores.length / alphabet.length }, (_, index): Frame => {
      const row = scores.subarray(index * alphabet.length, (index + 1) * alphabet.length);
      const belief = (sign: number) => row[sign]! * (alphabet[sign] === '₹' ? RUPEE_WEIGHT : 1);
      const [best, sign] = [likeliest(row), signs.reduce((a, b) => (belief(b) > belief(a) ? b : a))];
      return {
        x: (index + 0.5) * FRAME_WIDTH,
        text: alphabet[best]!.trim(),
        confidence: row[best]!,
        space: row.at(-1)!,
        sign: {
          text: alphabet[sign]!,
          belief: belief(sign),
          confidence: digits.reduce((rest, digit) => rest - row[digit]!, 1),
        },
      };
    });
    return collapse(restoreSigns(frames));
  };
}

function likeliest(row: Float32Array): number {
  let best = 0;
  // No other class can beat one that holds more than half.
  for (let index = 1; index < row.length && row[best]! <= 0.5; index++) {
    if (row[index]! > row[best]!) best = index;
  }
  return best;
}

/** Looks for a currency sign in the frames before each number: where nothing was read, or one odd character. */
function restoreSigns(frames: Frame[]): Frame[] {
  let [gapStart, wordStart] = [0, 0];
  frames.forEach((frame, index) => {
    if (frame.text === '') {
      if (frame.space > 0.4) wordStart = index;
      return;
    }
    const lead = frames.slice(wordStart, index).filter((before) => before.text !== '');
    if (/\d/.test(frame.text) && !/[\d.,]/.test(lead.at(-1)?.text ?? '')) {
      const isSign = /\p{Sc}/u.test(lead.at(-1)?.text ?? '');
      const candidates = isSign
        ? lead.slice(-1)
        : [...frames.slice(gapStart, index), ...(lead.length === 1 ? lead : [])];
      const surest = candidates.sort((a, b) => b.sign.belief - a.sign.belief)[0];
      if (surest && surest.sign.belief > FAINT_SIGN) {
        for (const same of isSign ? lead.filter(({ text }) => text === surest.text) : [surest]) {
          Object.assign(same, { text: surest.sign.text, confidence: surest.sign.confidence });
        }
      }
    }
    gapStart = index + 1;
  });
  return frames;
}

function collapse(frames: Frame[]): Glyph[] {
  const glyphs: Glyph[] = [];
  let spaced = 0;
  frames.forEach(({ x, text, confidence, space }, index) => {
    const last = glyphs.at(-1);
    if (text === '') spaced = Math.max(spaced, space);
    else if (last && text === frames[index - 1]?.text) {
      last.x += FRAME_WIDTH / 2;
      last.confidence = Math.max(last.confidence, confidence);
    } else {
      glyphs.push({ text, x, confidence, spaced });
      spaced = 0;
    }
  });
  return glyphs;
}
