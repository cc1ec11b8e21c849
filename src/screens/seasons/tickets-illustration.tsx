import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';

import { useThemeColors } from '@/hooks/use-theme-colors';

/** Two stacked tickets. */
export function TicketsIllustration(): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Svg width={232} height={156}>
        <G transform="translate(18 20) rotate(-9 98 58)">
          <Rect width={196} height={116} rx={18} fill={colors.accent} />
        </G>
        <G transform="translate(18 20) rotate(4 98 58)">
          <Rect width={196} height={116} rx={18} fill={colors.surface} stroke={colors.border} />
          <Path d="M0 54V18A18 18 0 0 1 18 0H178A18 18 0 0 1 196 18V54Z" fill={colors.brandNavy} />
          <Circle cx={30} cy={27} r={15} fill={colors.white} />
          <Rect x={56} y={17} width={96} height={9} rx={4.5} fill={colors.white} opacity={0.85} />
          <Rect x={56} y={32} width={62} height={6} rx={3} fill={colors.white} opacity={0.4} />
          <Rect x={16} y={80} width={32} height={9} rx={4.5} fill={colors.border} />
          <Rect x={58} y={80} width={24} height={9} rx={4.5} fill={colors.border} />
          <Rect x={92} y={80} width={32} height={9} rx={4.5} fill={colors.border} />
          <Line
            x1={140}
            y1={62}
            x2={140}
            y2={110}
            stroke={colors.border}
            strokeWidth={2}
            strokeDasharray="5 4"
          />
          <Rect x={152} y={76} width={32} height={17} rx={6} fill={colors.success} opacity={0.3} />
        </G>
      </Svg>
    </View>
  );
}
