import type { Rect } from '../geometry.ts';
import { type Colour, colourAt, colourDistance, medianColour, type Picture } from '../picture.ts';

/** The ground is judged afresh after so many columns, since it may be a gradient or a photo. */
const GROUND_STEP = 24;
/** Of the strongest contrast nearby, the share that counts as ink. */
const INK_SHARE = 0.45;
const RIM_CONTRAST = 40;

/** Tells the letters of a strip from their ground, whatever the colour of either. */
export class Ink {
  private readonly contrast: Uint8Array;
  private readonly grounds: Colour[] = [];

  constructor(readonly strip: Picture) {
    const { data, width, height } = strip;
    this.contrast = new Uint8Array(width * height);
    for (let start = 0; start < width; start += GROUND_STEP) {
      const ground = groundAround(strip, start + GROUND_STEP / 2);
      this.grounds.push(ground);
      for (let y = 0; y < height; y++) {
        for (let x = start; x < Math.min(width, start + GROUND_STEP); x++) {
          const at = y * width + x;
          this.contrast[at] = Math.max(
            Math.abs(data[3 * at]! - ground[0]),
            Math.abs(data[3 * at + 1]! - ground[1]),
            Math.abs(data[3 * at + 2]! - ground[2]),
          );
        }
      }
    }
    this.clearFrame();
  }

  /** Around digits in a tight box, the strip's rim shows the page outside the box, which is not ink. */
  private clearFrame(): void {
    const { width, height } = this.strip;
    const row = (y: number) => Array.from({ length: width }, (_, x) => y * width + x);
    const column = (x: number) => Array.from({ length: height }, (_, y) => y * width + x);
    const sides = [
      (depth: number) => row(depth),
      (depth: number) => row(height - 1 - depth),
      (depth: number) => column(depth),
      (depth: number) => column(width - 1 - depth),
    ];
    const isRim = (pixels: number[]) =>
      pixels.filter((at) => this.contrast[at]! > RIM_CONTRAST).length > 0.85 * pixels.length;
    const rim = sides.flatMap((side) => {
      let depth = 0;
      while (depth < height / 3 && isRim(side(depth))) depth++;
      // One more, for the blurred edge.
      return Array.from({ length: depth && depth + 1 }, (_, index) => side(index)).flat();
    });
    for (const at of rim) this.contrast[at] = 0;
  }

  /** How far a pixel is from its ground, from 0 to 255. */
  at(x: number, y: number): number {
    return x < 0 || x >= this.strip.width ? 0 : (this.contrast[y * this.strip.width + x] ?? 0);
  }

  groundAt(x: number): Colour {
    return this.grounds[Math.floor(x / GROUND_STEP)] ?? this.grounds.at(-1)!;
  }

  peak(left: number, right: number, top = 0, bottom = this.strip.height): number {
    let peak = 0;
    for (let y = top; y < bottom; y++)
      for (let x = left; x < right; x++) peak = Math.max(peak, this.at(x, y));
    return peak;
  }

  /** The level from which a pixel between these columns is ink. */
  level(left: number, right: number, top?: number, bottom?: number): number {
    return INK_SHARE * this.peak(left, right, top, bottom);
  }

  /** The widest run of columns without ink; of no width, in the middle, if there is none. */
  widestGap(left: number, right: number): { left: number; right: number } {
    const level = Math.min(this.level(left - 8, left + 4), this.level(right - 4, right + 8));
    let widest = { left: (left + right) >> 1, right: (left + right) >> 1 };
    for (let start = left, x = left; x < right; x++) {
      if (this.peak(x, x + 1, 6, this.strip.height - 6) > level) start = x + 1;
      else if (x + 1 - start > widest.right - widest.left) widest = { left: start, right: x + 1 };
    }
    return widest;
  }

  /** The tight box of the letters between two columns, without what reaches in from other lines. */
  bounds(left: number, right: number, level = this.level(left, right)): Rect {
    let band = { top: 0, bottom: 0 };
    for (let top = 0, y = 0; y < this.strip.height; y++) {
      if (this.peak(left, right, y, y + 1) <= level) top = y + 1;
      else if (y + 1 - top > band.bottom - band.top) band = { top, bottom: y + 1 };
    }
    if (band.bottom === 0) return { left, right, top: 0, bottom: this.strip.height };
    while (this.peak(left, left + 1, band.top, band.bottom) <= level) left++;
    while (this.peak(right - 1, right, band.top, band.bottom) <= level) right--;
    return { left, right, ...band };
  }

  /** The colour of the letters in a box, and the mean width of their strokes in columns. */
  pen({ left, top, right, bottom }: Rect): { colour: Colour; stroke: number } {
    const peak = this.peak(left, right, top, bottom);
    const solid: Colour[] = [];
    let [amount, edges] = [0, 0];
    for (let y = top; y < bottom; y += 2) {
      for (let x = left; x < right; x++) {
        const contrast = this.at(x, y);
        amount += contrast;
        edges += Math.abs(contrast - this.at(x - 1, y)) + Math.abs(contrast - this.at(x, y - 1));
        if (contrast >= 0.8 * peak) solid.push(colourAt(this.strip, x, y));
      }
    }
    return { colour: medianColour(solid), stroke: (2 * amount) / (edges || 1) };
  }
}

/** Letters cover less than half of a strip, so its median is near the ground, but their blur tints it. */
function groundAround(strip: Picture, middle: number): Colour {
  const samples: Colour[] = [];
  for (let x = Math.max(0, middle - 45); x < Math.min(strip.width, middle + 45); x += 7) {
    for (let y = 1; y < strip.height; y += 5) samples.push(colourAt(strip, x, y));
  }
  const rough = medianColour(samples);
  const shades = new Map<number, Colour[]>();
  for (const sample of samples.filter((colour) => colourDistance(colour, rough) < 70)) {
    const shade = Math.round((sample[0] + sample[1] + sample[2]) / 24);
    if (!shades.get(shade)?.push(sample)) shades.set(shade, [sample]);
  }
  return medianColour([...shades.values()].sort((a, b) => b.length - a.length)[0] ?? [rough]);
}
