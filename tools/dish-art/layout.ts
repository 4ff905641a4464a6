import type { Transform } from './graphics/drawing';
import {
  type Area,
  createList,
  sampleArea,
  scaleArea,
  toCartesian,
} from './graphics/geometry';
import type { Random } from './graphics/random';

export interface Disc {
  x: number;
  y: number;
  radius: number;
}

export interface PieceSize {
  width: number;
  height: number;
}

export type Placement = Required<
  Pick<Transform, 'x' | 'y' | 'angle' | 'scale'>
>;

const CANDIDATE_COUNT = 12;
const MAXIMUM_SCALE = 2.1;

/** Best-candidate sampling: even coverage without a visible grid. Appends the pieces to `occupiedDiscs`. */
export function placeScattered(
  random: Random,
  area: Area,
  size: PieceSize,
  count: number,
  occupiedDiscs: Disc[],
): Placement[] {
  const radius = (size.width + size.height) / 4;
  const inset = Math.max(size.width, size.height) * 0.34;
  const centerArea = {
    ...area,
    halfWidth: Math.max(area.halfWidth * 0.3, area.halfWidth - inset),
    halfHeight: Math.max(area.halfHeight * 0.3, area.halfHeight - inset),
  };
  const placements = createList(count, index => {
    // Alternate samples favour the middle, because pure best-candidate sampling drifts to the perimeter.
    const sampledArea = scaleArea(
      centerArea,
      count === 1 ? 0.1 : [0.75, 1, 1, 1][index % 4],
    );
    const candidates = createList(CANDIDATE_COUNT, () => {
      const [x, y] = sampleArea(random, sampledArea);
      return {
        x,
        y,
        clearance: Math.min(
          ...occupiedDiscs.map(
            disc => Math.hypot(x - disc.x, y - disc.y) - disc.radius,
          ),
        ),
      };
    });
    const { x, y } = candidates.reduce((best, candidate) =>
      candidate.clearance > best.clearance ? candidate : best,
    );
    occupiedDiscs.push({ x, y, radius });
    return {
      x,
      y,
      angle: random.getFloat(0, 360),
      scale: count === 1 ? 1 : 1 + random.getOffset(0.13),
    };
  });
  // Central pieces come last, so that they lie on top.
  return placements.sort(
    (first, second) =>
      Math.hypot(second.x, second.y) - Math.hypot(first.x, first.y),
  );
}

/** Places pieces side by side, `spacing` piece heights apart, at the largest scale that fits `area`. */
export function placeInRow(
  random: Random,
  area: Area,
  size: PieceSize,
  count: number,
  spacing: number,
): Placement[] {
  const pitch = size.height * spacing;
  const [halfLength, halfSpan] = [
    size.width / 2,
    (size.height + pitch * (count - 1)) / 2,
  ];
  const orientations = area.isRectangular
    ? [
        {
          angle: -5,
          scale:
            0.92 *
            Math.min(area.halfWidth / halfLength, area.halfHeight / halfSpan),
        },
        {
          angle: -82,
          scale:
            0.92 *
            Math.min(area.halfHeight / halfLength, area.halfWidth / halfSpan),
        },
      ]
    : [
        {
          angle: random.getFloat(-36, -16),
          scale: Math.min(
            (area.halfHeight * 1.16) / Math.hypot(halfLength, halfSpan),
            (area.halfHeight * 0.98) / Math.max(halfLength, halfSpan),
          ),
        },
      ];
  const best = orientations.reduce((first, second) =>
    second.scale > first.scale ? second : first,
  );
  const scale = Math.min(MAXIMUM_SCALE, best.scale);
  return createList(count, index => {
    const [x, y] = toCartesian(
      (index - (count - 1) / 2) * pitch * scale,
      best.angle + 90,
    );
    return {
      x: x + random.getOffset(5),
      y: y + random.getOffset(2),
      angle: best.angle + random.getOffset(3),
      scale,
    };
  });
}

function packRectangle({ halfWidth, halfHeight }: Area, count: number): Disc[] {
  const rowCount = Math.max(
    1,
    Math.round(Math.sqrt((count * halfHeight) / halfWidth)),
  );
  const columnCount = Math.ceil(count / rowCount);
  const radius = Math.min(halfWidth / columnCount, halfHeight / rowCount);
  return createList(count, index => {
    const row = Math.floor(index / columnCount);
    const rowLength = Math.min(columnCount, count - row * columnCount);
    const x =
      (((index % columnCount) * 2 + 1 - rowLength) * halfWidth) / columnCount;
    return {
      x: x * 0.94,
      y: ((row * 2 + 1 - rowCount) * halfHeight * 0.94) / rowCount,
      radius: radius * 0.94,
    };
  });
}

/** Packs equal discs into one ring, with the remainder in the middle. */
function packDisc(
  areaRadius: number,
  count: number,
  startDegrees: number,
): Disc[] {
  if (count <= 1) {
    return createList(count, () => ({ x: 0, y: 0, radius: areaRadius * 0.92 }));
  }
  const ringCount =
    count <= 5 ? count : Math.min(count - 1, Math.ceil(count * 0.6 + 2));
  const sine = Math.sin(Math.PI / ringCount);
  const radius = (areaRadius * sine) / (1 + sine);
  const ring = createList(ringCount, index => {
    const [x, y] = toCartesian(
      areaRadius - radius,
      startDegrees + (index * 360) / ringCount,
    );
    return { x, y, radius };
  });
  const middle = packDisc(
    areaRadius - radius * 1.9,
    count - ringCount,
    startDegrees + 20,
  );
  return [...ring, ...middle.map(disc => ({ ...disc, radius }))];
}

export function placeInCluster(
  random: Random,
  area: Area,
  size: PieceSize,
  count: number,
  isUpright: boolean,
): Placement[] {
  const discs = area.isRectangular
    ? packRectangle(area, count)
    : packDisc(area.halfHeight * 0.97, count, random.getFloat(15, 45));
  return discs.map(({ x, y, radius }) => ({
    x: x + random.getOffset(radius * 0.06),
    y: y + random.getOffset(radius * 0.06),
    angle:
      (isUpright ? -6 : (Math.atan2(y, x) * 180) / Math.PI + 50) +
      random.getOffset(isUpright ? 6 : 12),
    scale: Math.min(MAXIMUM_SCALE, (radius * 4) / (size.width + size.height)),
  }));
}
