import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useThemeColors } from '@/hooks/use-theme-colors';

import { AppText } from './ui/app-text';

/** The frame of a card whose first child is a `TeamGradient`. */
export function TicketCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="overflow-hidden rounded-ticket border border-border bg-surface">
      {children}
    </View>
  );
}

/** A small caption above a value, as printed on a ticket. */
export function TicketCardField({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="shrink">
      <AppText variant="overline" color="muted">
        {label}
      </AppText>
      <AppText variant="figureSmall" isTabular={false}>
        {value}
      </AppText>
    </View>
  );
}

const NOTCH_CLASSES = 'size-[18px] rounded-full border border-border bg-background';

/** Drawn in SVG, because a dashed border on one side of a view renders solid on iOS. */
export function TicketCardPerforation(): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden className="-mx-[9px] -my-[9px] flex-row items-center gap-1.5">
      <View className={NOTCH_CLASSES} />
      <View className="flex-1">
        <Svg width="100%" height={2}>
          <Line
            x1="0"
            y1="1"
            x2="100%"
            y2="1"
            stroke={colors.border}
            strokeWidth={1.5}
            strokeDasharray="5 4"
          />
        </Svg>
      </View>
      <View className={NOTCH_CLASSES} />
    </View>
  );
}
