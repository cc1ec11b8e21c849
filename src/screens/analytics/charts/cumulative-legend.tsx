import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import type { CumulativePoint } from '@/domain/analytics/build-analytics';
import { formatCompactCents } from '@/domain/money';
import { useThemeColors } from '@/hooks/use-theme-colors';

import type { Series } from './cumulative-series';

interface CumulativeLegendProps {
  series: readonly Series[];
  point: CumulativePoint;
}

/** Names each line and reads out its value at `point`, in equal columns that a drag does not move. */
export function CumulativeLegend({ series, point }: CumulativeLegendProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {series.map(({ key, label, color, strokeWidth, strokeDasharray }) => (
        <View
          key={key}
          accessible
          role="group"
          aria-label={`${label} ${formatCompactCents(point[key])}`}
          className="min-w-[31%]"
        >
          <View className="flex-row items-center gap-1.5">
            <Svg width={16} height={4}>
              <Line
                x1={2}
                x2={14}
                y1={2}
                y2={2}
                stroke={colors[color]}
                strokeWidth={strokeWidth}
                strokeDasharray={strokeDasharray}
                strokeLinecap="round"
              />
            </Svg>
            <AppText variant="caption" color="muted">
              {label}
            </AppText>
          </View>
          <AppText variant="secondaryStrong" color={color} isTabular>
            {formatCompactCents(point[key])}
          </AppText>
        </View>
      ))}
    </View>
  );
}
