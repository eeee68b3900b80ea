export type Colour = readonly [red: number, green: number, blue: number];

/** Upright sRGB pixels, three bytes each, row by row. */
export interface Picture {
  data: Uint8Array;
  width: number;
  height: number;
}

/** Points outside the picture take the colour of its edge. */
export function colourAt({ data, width, height }: Picture, x: number, y: number): Colour {
  const at = 3 * (clamp(Math.round(y), 0, height - 1) * width + clamp(Math.round(x), 0, width - 1));
  return [data[at]!, data[at + 1]!, data[at + 2]!];
}

export const colourDistance = (a: Colour, b: Colour): number =>
  Math.max(Math.abs(a[0] - b[0]), Math.abs(a[1] - b[1]), Math.abs(a[2] - b[2]));

export function medianColour(colours: Colour[]): Colour {
  const channel = (index: 0 | 1 | 2) => median(colours.map((colour) => colour[index]));
  return [channel(0), channel(1), channel(2)];
}

export const median = (values: number[]): number => new Float64Array(values).sort()[values.length >> 1] ?? 0;

export const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value));
