import { centreY, contains, type Rect } from '../geometry.ts';
import { clamp, type Colour, colourDistance } from '../picture.ts';
import type { Screen } from './screen.ts';
import type { Run } from './text.ts';

/** A patch of one colour that ends short of the screen's sides: a bubble, a chip, a field or a card. */
export interface Surface extends Rect {
  colour: Colour;
  /** The text that stands directly on it. */
  runs: Run[];
}

/** How far a surface's colour may drift: enough for compression noise at least, for a gradient at most. */
const TOLERANCE = { min: 4, max: 36 };

export function findSurfaces(runs: Run[], screen: Screen): Surface[] {
  const surfaces: Surface[] = [];
  for (const run of runs) {
    const known = surfaces.find(
      (surface) => contains(surface, run) && colourDistance(surface.colour, run.ground) < TOLERANCE.max,
    );
    if (known) known.runs.push(run);
    else {
      const patch = groundAround(run, screen);
      if (patch && contains(patch, run)) surfaces.push({ ...patch, colour: run.ground, runs: [run] });
    }
  }
  return surfaces;
}

function groundAround(run: Run, screen: Screen): Rect | undefined {
  const y = centreY(run);
  const margins = [1, screen.width - 2].map((x) => colourDistance(screen.colourAt(x, y), run.ground));
  const tolerance = clamp(Math.min(...margins) / 2, TOLERANCE.min, TOLERANCE.max);
  const reach = 0.2 * run.size;
  return screen.flood(
    [run.left - reach, run.right + reach].map((x) => ({ x: clamp(x, 0, screen.width - 1), y })),
    (x, y) => colourDistance(screen.colourAt(x, y), run.ground) <= tolerance,
    { left: 0, right: screen.width - 1, top: y - 2 * screen.width, bottom: y + 2 * screen.width },
  );
}
