import type { Point, Rect } from './geometry.ts';

export type Flood = (
  seeds: Point[],
  belongs: (x: number, y: number) => boolean,
  limits: Rect,
) => Rect | undefined;

/** Gives a function that finds the bounds of a connected patch, or nothing if the patch reaches its limits. */
export function flooder(width: number, height: number): Flood {
  const visitedBy = new Uint16Array(width * height);
  let run = 0;

  return (seeds, belongs, limits) => {
    const waiting = seeds.map(({ x, y }) => Math.round(y) * width + Math.round(x));
    const patch = { left: width, top: height, right: 0, bottom: 0 };
    run++;
    for (let at = waiting.pop(); at !== undefined; at = waiting.pop()) {
      if (at < 0 || at >= visitedBy.length || visitedBy[at] === run) continue;
      visitedBy[at] = run;
      const [x, y] = [at % width, Math.floor(at / width)];
      if (!belongs(x, y)) continue;
      if (x <= limits.left || x >= limits.right || y <= limits.top || y >= limits.bottom) return undefined;
      patch.left = Math.min(patch.left, x);
      patch.right = Math.max(patch.right, x);
      patch.top = Math.min(patch.top, y);
      patch.bottom = Math.max(patch.bottom, y);
      waiting.push(at - width, at + width, at - 1, at + 1);
    }
    return patch.right > 0 ? patch : undefined;
  };
}
