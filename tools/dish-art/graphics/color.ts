/** Converts `#rrggbb` to `[red, green, blue]` in the range 0 to 255. */
export function parseColor(color: string): number[] {
  return [1, 3, 5].map(index => parseInt(color.slice(index, index + 2), 16));
}

export function mixColors(
  first: string,
  second: string,
  ratio: number,
): string {
  const target = parseColor(second);
  const channels = parseColor(first).map((value, index) =>
    Math.round(value + (target[index] - value) * ratio),
  );
  return `#${channels.map(value => value.toString(16).padStart(2, '0')).join('')}`;
}

/** Mixes `color` with a warm white, or with apricot if it is a red or brown that would turn pink. */
export function lightenColor(color: string, ratio: number): string {
  const [red, green, blue] = parseColor(color);
  const isReddish = red > green * 1.6 && green >= blue;
  return mixColors(color, isReddish ? '#ffc070' : '#fff6dc', ratio);
}

/** Mixes `color` with a warm black; pure black would desaturate food colours. */
export const darkenColor = (color: string, ratio: number) =>
  mixColors(color, '#240a02', ratio);

/** Returns the perceived brightness of `color`, from 0 to 1. */
export function computeLuma(color: string): number {
  const [red, green, blue] = parseColor(color);
  return (0.299 * red + 0.587 * green + 0.114 * blue) / 255;
}

/** Returns the Euclidean RGB distance, from 0 to 442. */
export function computeColorDistance(first: string, second: string): number {
  const target = parseColor(second);
  return Math.hypot(
    ...parseColor(first).map((value, index) => value - target[index]),
  );
}
