import type { Random } from './random';

export type Point = [x: number, y: number];

/** An ellipse or a rectangle that is centred on the origin. */
export interface Area {
  halfWidth: number;
  halfHeight: number;
  isRectangular: boolean;
}

export function createEllipseArea(
  halfWidth: number,
  halfHeight = halfWidth,
): Area {
  return { halfWidth, halfHeight, isRectangular: false };
}

export function createRectangleArea(
  halfWidth: number,
  halfHeight: number,
): Area {
  return { halfWidth, halfHeight, isRectangular: true };
}

export function scaleArea(area: Area, factor: number): Area {
  return {
    ...area,
    halfWidth: area.halfWidth * factor,
    halfHeight: area.halfHeight * factor,
  };
}

/** Returns the size of `area` in square pixels. */
export function measureArea({
  halfWidth,
  halfHeight,
  isRectangular,
}: Area): number {
  return halfWidth * halfHeight * (isRectangular ? 4 : Math.PI);
}

/** `degrees` is clockwise from the positive x axis. */
export function toCartesian(radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [radius * Math.cos(radians), radius * Math.sin(radians)];
}

/** Returns a uniformly distributed point inside a disc of `radius`. */
export function sampleDisc(random: Random, radius: number): Point {
  return toCartesian(
    radius * Math.sqrt(random.getFloat(0, 1)),
    random.getFloat(0, 360),
  );
}

export function sampleArea(random: Random, area: Area): Point {
  const [x, y] = area.isRectangular
    ? [random.getOffset(1), random.getOffset(1)]
    : sampleDisc(random, 1);
  return [x * area.halfWidth, y * area.halfHeight];
}

export function createList<Item>(
  count: number,
  createItem: (index: number) => Item,
): Item[] {
  return Array.from({ length: Math.round(count) }, (_, index) =>
    createItem(index),
  );
}

export const formatPoint = (point: readonly number[]) =>
  point.map(value => value.toFixed(2)).join(' ');

export const createPolygonPath = (points: Point[]) =>
  `M${points.map(formatPoint).join('L')}Z`;

/** Returns a Catmull-Rom spline through `points` as SVG path data. */
export function createSplinePath(points: Point[], isClosed = false): string {
  const count = points.length;
  const getPoint = (index: number) =>
    points[
      isClosed
        ? (index + count) % count
        : Math.max(0, Math.min(count - 1, index))
    ];
  const curves = createList(isClosed ? count : count - 1, index => {
    const [previous, start, end, next] = [-1, 0, 1, 2].map(offset =>
      getPoint(index + offset),
    );
    const firstControl = start.map(
      (value, axis) => value + (end[axis] - previous[axis]) / 6,
    );
    const secondControl = end.map(
      (value, axis) => value - (next[axis] - start[axis]) / 6,
    );
    return `C${formatPoint(firstControl)} ${formatPoint(secondControl)} ${formatPoint(end)}`;
  });
  return `M${formatPoint(points[0])}${curves.join('')}${isClosed ? 'Z' : ''}`;
}

/** Returns an ellipse whose radius varies by up to `variance` at each of `pointCount` points. */
export function createBlobPath(
  random: Random,
  radiusX: number,
  radiusY = radiusX,
  variance = 0.12,
  pointCount = 9,
): string {
  const points = createList(pointCount, (index): Point => {
    const [x, y] = toCartesian(
      1 + random.getOffset(variance),
      (index * 360) / pointCount,
    );
    return [x * radiusX, y * radiusY];
  });
  return createSplinePath(points, true);
}

/** Returns a rounded quadrilateral; `cornerRatio` (0 to 0.5) is the rounded fraction of each edge. */
export function createBlockPath(
  random: Random,
  halfWidth: number,
  halfHeight: number,
  variance = 0.2,
  cornerRatio = 0.2,
): string {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([x, y]) => [
    x * halfWidth * (1 + random.getOffset(variance)),
    y * halfHeight * (1 + random.getOffset(variance)),
  ]);
  const interpolatePoint = (from: number[], to: number[]) =>
    formatPoint(
      from.map((value, axis) => value + (to[axis] - value) * cornerRatio),
    );
  const segments = corners.map((corner, index) => {
    const start = interpolatePoint(corner, corners[(index + 3) % 4]);
    const end = interpolatePoint(corner, corners[(index + 1) % 4]);
    return `${index ? 'L' : 'M'}${start}Q${formatPoint(corner)} ${end}`;
  });
  return `${segments.join('')}Z`;
}

export function createAreaPath(
  random: Random,
  area: Area,
  variance = 0,
): string {
  return area.isRectangular
    ? createBlockPath(
        random,
        area.halfWidth,
        area.halfHeight,
        variance / 3,
        0.08,
      )
    : createBlobPath(random, area.halfWidth, area.halfHeight, variance, 16);
}

export function createArcPath(
  radius: number,
  startDegrees: number,
  endDegrees: number,
): string {
  const largeArcFlag = endDegrees - startDegrees > 180 ? 1 : 0;
  const [start, end] = [startDegrees, endDegrees].map(degrees =>
    formatPoint(toCartesian(radius, degrees)),
  );
  return `M${start}A${radius} ${radius} 0 ${largeArcFlag} 1 ${end}`;
}

export function createSectorPath(
  innerRadius: number,
  outerRadius: number,
  startDegrees: number,
  endDegrees: number,
): string {
  const apex = formatPoint(
    toCartesian(innerRadius, (startDegrees + endDegrees) / 2),
  );
  return `${createArcPath(outerRadius, startDegrees, endDegrees)}L${apex}Z`;
}
