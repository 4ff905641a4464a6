import type { ColorScheme } from './colors';

export const RADII = {
  small: 8,
  medium: 14,
  large: 20,
  extraLarge: 28,
  full: 9999,
};

export const SCREEN_GUTTER = 20;
export const TAB_BAR_HEIGHT = 64;

/** Returns the distance from the screen's bottom edge to the tab bar. */
export function getTabBarOffset(bottomInset: number): number {
  return Math.max(bottomInset, 12);
}

/** Returns the distance from the screen's bottom edge to content above the raised Scan button. */
export function getTabBarClearance(bottomInset: number): number {
  return getTabBarOffset(bottomInset) + TAB_BAR_HEIGHT + 22;
}

/** Values for the boxShadow style; shadow classes differ between platforms. */
export interface Shadows {
  low: string;
  high: string;
}

export const SHADOWS: Record<ColorScheme, Shadows> = {
  light: {
    low: '0 2px 10px rgba(32, 23, 19, 0.06)',
    high: '0 8px 24px rgba(32, 23, 19, 0.14)',
  },
  dark: {
    low: '0 0 0 rgba(0, 0, 0, 0)',
    high: '0 8px 24px rgba(0, 0, 0, 0.53)',
  },
};
