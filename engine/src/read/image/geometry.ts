export interface Point {
  x: number;
  y: number;
}

export interface Rect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A rectangle about its centre, turned clockwise by `angle` radians. */
export interface Region extends Point {
  width: number;
  height: number;
  angle: number;
}

export const widthOf = (rect: Rect): number => rect.right - rect.left;
export const heightOf = (rect: Rect): number => rect.bottom - rect.top;
export const centreX = (rect: Rect): number => (rect.left + rect.right) / 2;
export const centreY = (rect: Rect): number => (rect.top + rect.bottom) / 2;

/** Negative when there is a gap. */
export const overlapX = (a: Rect, b: Rect): number => Math.min(a.right, b.right) - Math.max(a.left, b.left);
export const overlapY = (a: Rect, b: Rect): number => Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);

export const sharesRow = (a: Rect, b: Rect): boolean =>
  overlapY(a, b) > 0.5 * Math.min(heightOf(a), heightOf(b));

/** With a pixel or two to spare. */
export const contains = (outer: Rect, inner: Rect): boolean =>
  inner.left > outer.left - 2 &&
  inner.right < outer.right + 2 &&
  inner.top > outer.top - 2 &&
  inner.bottom < outer.bottom + 2;

export const around = (rects: Rect[]): Rect => ({
  left: Math.min(...rects.map((rect) => rect.left)),
  top: Math.min(...rects.map((rect) => rect.top)),
  right: Math.max(...rects.map((rect) => rect.right)),
  bottom: Math.max(...rects.map((rect) => rect.bottom)),
});

/** Turns a point clockwise about another. */
export function turn({ x, y }: Point, angle: number, about: Point = { x: 0, y: 0 }): Point {
  const [cos, sin, dx, dy] = [Math.cos(angle), Math.sin(angle), x - about.x, y - about.y];
  return { x: about.x + dx * cos - dy * sin, y: about.y + dx * sin + dy * cos };
}

export function boundsOf({ x, y, width, height, angle }: Region): Rect {
  const [cos, sin] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
  const [reachX, reachY] = [(width * cos + height * sin) / 2, (width * sin + height * cos) / 2];
  return { left: x - reachX, top: y - reachY, right: x + reachX, bottom: y + reachY };
}
