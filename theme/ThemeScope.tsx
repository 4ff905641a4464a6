import { vars } from 'nativewind';
import { createContext, type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import {
  COLOR_TOKENS,
  type ColorScheme,
  getColorVariable,
  type Palette,
  PALETTES,
  parseRgbChannels,
} from './colors';
import { type Shadows, SHADOWS } from './layout';

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
  shadows: Shadows;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: PALETTES.light, shadows: SHADOWS.light },
  dark: { scheme: 'dark', colors: PALETTES.dark, shadows: SHADOWS.dark },
};

function createColorVariables(palette: Palette) {
  return vars(
    Object.fromEntries(
      COLOR_TOKENS.map(token => [
        getColorVariable(token),
        parseRgbChannels(palette[token]).join(' '),
      ]),
    ),
  );
}

const COLOR_VARIABLES = {
  light: createColorVariables(PALETTES.light),
  dark: createColorVariables(PALETTES.dark),
};

const ThemeContext = createContext(THEMES.light);

interface ThemeScopeProps {
  scheme: ColorScheme;
  className?: string;
  children: ReactNode;
}

/** Applies one scheme to the colour classes and to useTheme() in its subtree. */
export function ThemeScope({
  scheme,
  className = 'flex-1',
  children,
}: ThemeScopeProps) {
  return (
    <ThemeContext value={THEMES[scheme]}>
      <View
        className={className}
        style={COLOR_VARIABLES[scheme]}
        pointerEvents="box-none"
      >
        {children}
      </View>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
