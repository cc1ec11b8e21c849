import { useColorScheme } from 'react-native';

import { darkColors, lightColors, type ThemeColors } from '@/lib/theme';

/** Returns color values for props that take no class name, such as SVG fills. */
export function useThemeColors(): ThemeColors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}
