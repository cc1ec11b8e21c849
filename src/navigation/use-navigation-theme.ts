import type { Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useThemeColors } from '@/hooks/use-theme-colors';
import { darkColors, fontFamilies } from '@/lib/theme';

const FONTS: Theme['fonts'] = {
  regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
  medium: { fontFamily: fontFamilies.strong, fontWeight: 'normal' },
  bold: { fontFamily: fontFamilies.strong, fontWeight: 'normal' },
  heavy: { fontFamily: fontFamilies.heading, fontWeight: 'normal' },
};

export function useNavigationTheme(): Theme {
  const colors = useThemeColors();
  return useMemo(
    () => ({
      dark: colors === darkColors,
      fonts: FONTS,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.background,
        text: colors.foreground,
        border: colors.border,
        notification: colors.error,
      },
    }),
    [colors],
  );
}
