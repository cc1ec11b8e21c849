import type { ReactElement } from 'react';
import { G, Line, Text } from 'react-native-svg';

import type { Axis } from '@/domain/analytics/chart-axes';
import { useThemeColors } from '@/hooks/use-theme-colors';
import { fontFamilies } from '@/lib/theme';

import { AXIS_CHARACTER_WIDTH, AXIS_FONT_SIZE, getY, type Plot } from './chart-geometry';

const DATE_LABEL_OFFSET = 20;

interface ChartGridProps {
  plot: Plot;
  amountAxis: Axis;
  dateLabels: readonly { x: number; label: string }[];
}

/** Returns the center nearest to `x` at which `label` does not overhang the right edge of `plot`. */
function clampLabelX(plot: Plot, x: number, label: string): number {
  return Math.min(x, plot.right - (label.length * AXIS_CHARACTER_WIDTH) / 2 + 4);
}

/** The horizontal grid lines and the labels of both axes. */
export function ChartGrid({ plot, amountAxis, dateLabels }: ChartGridProps): ReactElement {
  const colors = useThemeColors();
  const textProps = {
    fill: colors.muted,
    fontFamily: fontFamilies.regular,
    fontSize: AXIS_FONT_SIZE,
  };

  return (
    <G>
      {amountAxis.ticks.map(({ value, label }) => {
        const y = getY(plot, amountAxis, value);
        return (
          <G key={value}>
            <Line
              x1={plot.left}
              x2={plot.right}
              y1={y}
              y2={y}
              stroke={value === 0 ? colors.muted : colors.border}
              strokeOpacity={value === 0 ? 0.45 : 1}
            />
            <Text {...textProps} x={0} y={y + 4}>
              {label}
            </Text>
          </G>
        );
      })}
      {dateLabels.map(({ x, label }) => (
        <Text
          key={x}
          {...textProps}
          x={clampLabelX(plot, x, label)}
          y={plot.bottom + DATE_LABEL_OFFSET}
          textAnchor="middle"
        >
          {label}
        </Text>
      ))}
    </G>
  );
}
