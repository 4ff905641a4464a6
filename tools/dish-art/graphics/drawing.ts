import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import { parseColor } from './color';
import { toCartesian } from './geometry';

export type Bounds = [left: number, top: number, right: number, bottom: number];

interface Figure {
  bounds: Bounds;
  paint(context: SKRSContext2D): void;
}

/** A tree of figures, painted in order. */
export type Drawing = Figure | readonly Drawing[];

type GradientStop = [offset: number, color: string, opacity?: number];

/** Gradient coordinates are fractions of the filled path's bounding box. */
type Gradient = (
  context: SKRSContext2D,
) => ReturnType<SKRSContext2D['createLinearGradient']>;

type Fill = string | Gradient;

export interface Transform {
  x?: number;
  y?: number;
  angle?: number;
  scale?: number;
  /** Vertical scale relative to `scale`. */
  aspectRatio?: number;
}

export function paintDrawing(context: SKRSContext2D, drawing: Drawing): void {
  if ('paint' in drawing) {
    context.save();
    drawing.paint(context);
    context.restore();
  } else {
    drawing.forEach(child => paintDrawing(context, child));
  }
}

function mergeBounds(first: Bounds, second: Bounds): Bounds {
  return [
    Math.min(first[0], second[0]),
    Math.min(first[1], second[1]),
    Math.max(first[2], second[2]),
    Math.max(first[3], second[3]),
  ];
}

/** Returns the bounding box of `drawing`, which always includes the origin. */
export function measureBounds(drawing: Drawing): Bounds {
  return 'paint' in drawing
    ? drawing.bounds
    : drawing.map(measureBounds).reduce(mergeBounds, [0, 0, 0, 0]);
}

export function measureSize(drawing: Drawing): {
  width: number;
  height: number;
} {
  const [left, top, right, bottom] = measureBounds(drawing);
  return { width: right - left, height: bottom - top };
}

export function expandBounds(
  [left, top, right, bottom]: Bounds,
  margin: number,
): Bounds {
  return [left - margin, top - margin, right + margin, bottom + margin];
}

export interface Matrix {
  a: number;
  b: number;
  c: number;
  d: number;
  e: number;
  f: number;
}

export function transformBounds(
  [left, top, right, bottom]: Bounds,
  { a, b, c, d, e, f }: Matrix,
): Bounds {
  const corners = [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
  const xValues = corners.map(([x, y]) => a * x + c * y + e);
  const yValues = corners.map(([x, y]) => b * x + d * y + f);
  return [
    Math.min(...xValues),
    Math.min(...yValues),
    Math.max(...xValues),
    Math.max(...yValues),
  ];
}

export function applyTransform(
  drawing: Drawing,
  { x = 0, y = 0, angle = 0, scale = 1, aspectRatio = 1 }: Transform,
): Drawing {
  const [a, b] = toCartesian(scale, angle);
  const [c, d] = [-b * aspectRatio, a * aspectRatio];
  return {
    bounds: transformBounds(measureBounds(drawing), { a, b, c, d, e: x, f: y }),
    paint(context) {
      context.transform(a, b, c, d, x, y);
      paintDrawing(context, drawing);
    },
  };
}

/** Undoes the rotation of all ancestors, so that painted highlights face the light. */
export function cancelRotation(drawing: Drawing): Drawing {
  return {
    bounds: measureBounds(drawing),
    paint(context) {
      const { a, b } = context.getTransform();
      context.rotate(-Math.atan2(b, a));
      paintDrawing(context, drawing);
    },
  };
}

export function applyClip(drawing: Drawing, pathData: string): Drawing {
  const path = new Path2D(pathData);
  return {
    bounds: path.computeTightBounds(),
    paint(context) {
      context.clip(path);
      paintDrawing(context, drawing);
    },
  };
}

function addStops(
  gradient: ReturnType<Gradient>,
  stops: GradientStop[],
): ReturnType<Gradient> {
  for (const [offset, color, opacity = 1] of stops) {
    gradient.addColorStop(
      offset,
      `rgba(${parseColor(color).join(',')},${opacity})`,
    );
  }
  return gradient;
}

export function createRadialGradient(
  stops: GradientStop[],
  centerX = 0.5,
  centerY = 0.5,
  radius = 0.5,
): Fill {
  return context =>
    addStops(
      context.createRadialGradient(
        centerX,
        centerY,
        0,
        centerX,
        centerY,
        radius,
      ),
      stops,
    );
}

/** The default `line` runs from top to bottom. */
export function createLinearGradient(
  stops: GradientStop[],
  line: Bounds = [0, 0, 0, 1],
): Fill {
  return context => addStops(context.createLinearGradient(...line), stops);
}

function fillShape(path: Path2D, fill: Fill, opacity: number): Drawing {
  const bounds = path.computeTightBounds();
  return {
    bounds,
    paint(context) {
      context.globalAlpha = opacity;
      if (typeof fill === 'string') {
        context.fillStyle = fill;
        context.fill(path);
        return;
      }
      const [left, top, right, bottom] = bounds;
      context.clip(path);
      context.transform(right - left, 0, 0, bottom - top, left, top);
      context.fillStyle = fill(context);
      context.fillRect(-0.1, -0.1, 1.2, 1.2);
    },
  };
}

export function fillPath(pathData: string, fill: Fill, opacity = 1): Drawing {
  return fillShape(new Path2D(pathData), fill, opacity);
}

export function fillEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  angle: number,
  fill: Fill,
  opacity = 1,
): Drawing {
  const path = new Path2D();
  path.ellipse(x, y, radiusX, radiusY, (angle * Math.PI) / 180, 0, Math.PI * 2);
  return fillShape(path, fill, opacity);
}

export function fillCircle(
  x: number,
  y: number,
  radius: number,
  fill: Fill,
  opacity = 1,
): Drawing {
  return fillEllipse(x, y, radius, radius, 0, fill, opacity);
}

export function fillRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  cornerRadius: number,
  fill: Fill,
  opacity = 1,
): Drawing {
  const path = new Path2D();
  path.roundRect(x, y, width, height, cornerRadius);
  return fillShape(path, fill, opacity);
}

export function strokePath(
  pathData: string,
  color: string,
  width: number,
  opacity = 1,
  dashes: number[] = [],
): Drawing {
  const path = new Path2D(pathData);
  return {
    bounds: expandBounds(path.computeTightBounds(), width / 2),
    paint(context) {
      context.globalAlpha = opacity;
      context.strokeStyle = color;
      context.lineWidth = width;
      context.lineCap = 'round';
      context.lineJoin = 'round';
      context.setLineDash(dashes);
      context.stroke(path);
    },
  };
}

export function strokeCircle(
  x: number,
  y: number,
  radius: number,
  color: string,
  width: number,
  opacity = 1,
): Drawing {
  const arc = `a${radius} ${radius} 0 1 0`;
  return strokePath(
    `M${x - radius} ${y}${arc} ${radius * 2} 0${arc} ${-radius * 2} 0Z`,
    color,
    width,
    opacity,
  );
}
