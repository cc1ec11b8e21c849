import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useThemeColors } from '@/hooks/use-theme-colors';
import type { ColorName } from '@/lib/theme';

interface ProgressBarProps {
  /** Each `fraction` is a share of the whole bar, from 0 to 1. */
  segments: readonly { color: ColorName; fraction: number }[];
}

/** A decorative bar; the text beside it states the same values. */
export function ProgressBar({ segments }: ProgressBarProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden className="h-2 flex-row gap-0.5 overflow-hidden rounded-full bg-border">
      {segments
        .filter(({ fraction }) => fraction > 0)
        .map(({ color, fraction }) => (
          <View
            key={color}
            className="min-w-0.5 shrink"
            style={{ width: `${Math.min(fraction, 1) * 100}%`, backgroundColor: colors[color] }}
          />
        ))}
    </View>
  );
}
