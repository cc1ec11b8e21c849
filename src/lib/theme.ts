import { fixedColors, fontFamilies, schemeColors } from '../../theme.config';

export { fixedColors, fontFamilies };

export type ColorName = keyof typeof schemeColors | keyof typeof fixedColors;
export type ThemeColors = Record<ColorName, string>;

function resolveColors(colorScheme: 'light' | 'dark'): ThemeColors {
  const entries = Object.entries(schemeColors).map(([name, values]) => [name, values[colorScheme]]);
  return { ...Object.fromEntries(entries), ...fixedColors };
}

export const lightColors = resolveColors('light');
export const darkColors = resolveColors('dark');
