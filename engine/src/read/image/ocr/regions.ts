import { type Region, turn } from '../geometry.ts';

// These three are the makers' values for this detector.
const CORE_LEVEL = 0.2 * 255;
const MIN_MEAN_LEVEL = 0.45 * 255;
const GROWTH = 1.4;

const MIN_THICKNESS = 3;
/** Below this, in radians, a picture counts as level. */
const LEAST_SKEW = 0.006;

interface Core {
  /** Indexes into the map. */
  pixels: Int32Array;
  angle: number;
  length: number;
  thickness: number;
  /** Long and of even thickness, so that its angle can be trusted. Mixed sizes of type only seem to slant. */
  isLine: boolean;
}

/** Turns the detector's map into one region for each line, top first, and finds the slant that most share. */
export function findRegions(map: Uint8Array, width: number): { regions: Region[]; skew: number } {
  const cores = findCores(map, width);
  const skew = commonAngle(cores);
  const regions = cores
    .map((core) => enclose(core.pixels, hasOwnAngle(core, skew) ? core.angle : skew, width))
    .filter((region) => Math.min(region.width, region.height) >= MIN_THICKNESS)
    .map((region) => {
      // The detector marks a shrunken core of each line.
      const margin = (GROWTH * region.width * region.height) / (region.width + region.height);
      return { ...region, width: region.width + margin, height: region.height + margin };
    });
  return { regions, skew };
}

function findCores(map: Uint8Array, width: number): Core[] {
  const seen = new Uint8Array(map.length);
  const queue = new Int32Array(map.length);
  const cores: Core[] = [];
  let end = 0;
  const visit = (at: number) => {
    if (seen[at] || !(map[at]! > CORE_LEVEL)) return;
    seen[at] = 1;
    queue[end++] = at;
  };
  for (let seed = 0; seed < map.length; seed++) {
    if (map[seed]! <= CORE_LEVEL) continue;
    const start = end;
    let levels = 0;
    visit(seed);
    for (let next = start; next < end; next++) {
      const at = queue[next]!;
      levels += map[at]!;
      if (at % width > 0) visit(at - 1);
      if (at % width < width - 1) visit(at + 1);
      if (at >= width) visit(at - width);
      if (at + width < map.length) visit(at + width);
    }
    if (end > start && levels / (end - start) >= MIN_MEAN_LEVEL) {
      cores.push(measure(queue.subarray(start, end), width));
    }
  }
  return cores;
}

/** The principal axis of the pixels, and the size of a bar with the same spread. */
function measure(pixels: Int32Array, width: number): Core {
  let [sumX, sumY, sumXX, sumYY, sumXY] = [0, 0, 0, 0, 0];
  for (const at of pixels) {
    const [x, y] = [at % width, Math.floor(at / width)];
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumYY += y * y;
    sumXY += x * y;
  }
  const count = pixels.length;
  const xx = sumXX / count - (sumX / count) ** 2;
  const yy = sumYY / count - (sumY / count) ** 2;
  const xy = sumXY / count - (sumX * sumY) / count ** 2;
  const length = Math.sqrt(6 * (xx + yy + Math.hypot(xx - yy, 2 * xy))) || 1;
  const thickness = count / length;
  const axis = Math.atan2(2 * xy, xx - yy) / 2;
  const isLine = length > 4 * thickness && enclose(pixels, axis, width).height < 1.2 * thickness + 2;
  // Whole quarter turns are settled later, by reading.
  const angle = axis - (Math.PI / 2) * Math.round(axis / (Math.PI / 2));
  return { pixels, angle, length, thickness, isLine };
}

/** The median angle of the lines, by length. */
function commonAngle(cores: Core[]): number {
  const lines = cores.filter((core) => core.isLine).sort((a, b) => a.angle - b.angle);
  let remaining = lines.reduce((sum, line) => sum + line.length, 0) / 2;
  const angle = lines.find((line) => (remaining -= line.length) <= 0)?.angle ?? 0;
  // The shapes of letters tilt a core a little, so a few short lines prove only a steep slant.
  const precision = Math.hypot(...lines.map((line) => line.length / line.thickness));
  return Math.abs(angle) < Math.max(LEAST_SKEW, 0.6 / precision) ? 0 : angle;
}

/** As with a tilted sticker, or under perspective. A short core's own angle is mostly noise. */
const hasOwnAngle = (core: Core, skew: number) =>
  core.isLine && Math.abs(core.angle - skew) * core.length > 0.4 * core.thickness;

function enclose(pixels: Int32Array, angle: number, mapWidth: number): Region {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const at of pixels) {
    const [x, y] = [at % mapWidth, Math.floor(at / mapWidth)];
    const [along, across] = [x * cos + y * sin, y * cos - x * sin];
    left = Math.min(left, along);
    right = Math.max(right, along);
    top = Math.min(top, across);
    bottom = Math.max(bottom, across);
  }
  const centre = turn({ x: (left + right) / 2, y: (top + bottom) / 2 }, angle);
  return { ...centre, width: right - left + 1, height: bottom - top + 1, angle };
}
