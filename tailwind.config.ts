import type { Config } from 'tailwindcss';
import { COLOR_TOKENS, getColorVariable, toKebabCase } from './theme/colors';
import { RADII } from './theme/layout';

const colors = Object.fromEntries(
  COLOR_TOKENS.map(token => [
    toKebabCase(token),
    `rgb(var(${getColorVariable(token)}) / <alpha-value>)`,
  ]),
);

const borderRadius = Object.fromEntries(
  Object.entries(RADII).map(([name, radius]) => [
    toKebabCase(name),
    `${radius}px`,
  ]),
);

export default {
  // dev/ is excluded so that preview-only classes stay out of the phone bundle.
  content: {
    relative: true,
    files: ['./App.tsx', './{components,navigation,screens}/**/*.{ts,tsx}'],
  },
  presets: [require('nativewind/preset')],
  corePlugins: {
    // Weight comes from the font family. Android falls back to the system font
    // when fontWeight >= 700 is combined with a single-weight font file.
    fontWeight: false,
    // These render in the browser and produce no style on the phone.
    space: false,
    divideWidth: false,
    gridTemplateColumns: false,
    backgroundImage: false,
  },
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    borderRadius: { ...borderRadius, none: '0px' },
  },
} satisfies Config;
