import { useNavigation } from '@react-navigation/native';
import { millisecondsInDay } from 'date-fns/constants';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Line, Path } from 'react-native-svg';

import { Card } from '@/components/ui/card';
import { type Axis, buildAmountAxis } from '@/domain/analytics/chart-axes';
import { summarizeProfitChart } from '@/domain/analytics/chart-summaries';
import type { EventAmounts } from '@/domain/analytics/event-amounts';
import { formatFullDate, formatMonthDay } from '@/domain/date-format';
import { formatCount } from '@/domain/labels';
import { useThemeColors } from '@/hooks/use-theme-colors';

import {
  buildBarPath,
  findNearestIndex,
  getBarWidth,
  getPlot,
  getY,
  type Plot,
} from './chart-geometry';
import { ChartGrid } from './chart-grid';
import { ChartSurface } from './chart-surface';
import { ProfitReadout } from './profit-readout';
import { CardTitle } from '../card-title';
import { useChartWidth } from './use-chart-width';

const CHART_HEIGHT = 156;
const MIN_DAYS_TO_SHOW_YEAR = 330;
/** Keeps the cursor visible below a bar that fills the plot. */
const CURSOR_OVERHANG = 6;

interface ProfitLayout {
  plot: Plot;
  amountAxis: Axis;
  dateLabels: { x: number; label: string }[];
  /** The x coordinate of the center of each bar. */
  xCoordinates: number[];
  /** One path for all bars of a color, because an element for each is slow with ten seasons. */
  gainPath: string;
  lossPath: string;
}

function layOutChart(soldEvents: readonly EventAmounts[], width: number): ProfitLayout {
  const amountAxis = buildAmountAxis(soldEvents.map(({ profitCents }) => profitCents));
  const plot = getPlot(width, CHART_HEIGHT, amountAxis);
  const slotWidth = (plot.right - plot.left) / soldEvents.length;
  const barWidth = getBarWidth(slotWidth);
  const baselineY = getY(plot, amountAxis, 0);
  const bars = soldEvents.map(({ startMs, profitCents }, index) => ({
    x: plot.left + (index + 0.5) * slotWidth,
    y: getY(plot, amountAxis, profitCents),
    startMs,
    isLoss: profitCents < 0,
  }));
  const buildPath = (isLoss: boolean): string =>
    bars
      .filter((bar) => bar.isLoss === isLoss)
      .map((bar) => buildBarPath(bar, baselineY, barWidth))
      .join('');

  const outerBars = bars.filter((_, index) => index === 0 || index === bars.length - 1);
  const startTimes = outerBars.map(({ startMs }) => startMs);
  const spansYears =
    Math.max(...startTimes) - Math.min(...startTimes) >= MIN_DAYS_TO_SHOW_YEAR * millisecondsInDay;
  const formatDate = spansYears ? formatFullDate : formatMonthDay;

  return {
    plot,
    amountAxis,
    dateLabels: outerBars.map(({ x, startMs }) => ({ x, label: formatDate(new Date(startMs)) })),
    xCoordinates: bars.map(({ x }) => x),
    gainPath: buildPath(false),
    lossPath: buildPath(true),
  };
}

/** `soldEvents` must not be empty. */
export function ProfitChart({ soldEvents }: { soldEvents: readonly EventAmounts[] }): ReactElement {
  const navigation = useNavigation();
  const colors = useThemeColors();
  const [width, setWidth] = useChartWidth();
  const [requestedIndex, setRequestedIndex] = useState(Infinity);
  const layout = useMemo(() => layOutChart(soldEvents, width), [soldEvents, width]);
  const summary = useMemo(() => summarizeProfitChart(soldEvents), [soldEvents]);
  const { plot, amountAxis, dateLabels, xCoordinates, gainPath, lossPath } = layout;
  const selectedIndex = Math.min(requestedIndex, soldEvents.length - 1);
  const cursorX = xCoordinates[selectedIndex];

  function openEvent(index: number): void {
    setRequestedIndex(index);
    const amounts = soldEvents[index];
    if (amounts) navigation.navigate('EventDetail', { eventId: amounts.event.id });
  }

  return (
    <Card className="p-0">
      <View className="gap-1.5 p-3.5 pb-2">
        <CardTitle title="Profit per game" detail={formatCount(soldEvents.length, 'game')} />
        <ChartSurface
          name="profit-chart"
          summary={summary}
          width={width}
          height={CHART_HEIGHT}
          onWidthChange={setWidth}
          onDrag={(x) => setRequestedIndex(findNearestIndex(xCoordinates, x))}
          onTap={(x) => openEvent(findNearestIndex(xCoordinates, x))}
        >
          <ChartGrid plot={plot} amountAxis={amountAxis} dateLabels={dateLabels} />
          {soldEvents.length > 1 && (
            <Line
              x1={cursorX}
              x2={cursorX}
              y1={plot.top}
              y2={plot.bottom + CURSOR_OVERHANG}
              stroke={colors.muted}
            />
          )}
          <Path d={gainPath} fill={colors.success} />
          <Path d={lossPath} fill={colors.error} />
        </ChartSurface>
      </View>
      <ProfitReadout
        soldEvents={soldEvents}
        selectedIndex={selectedIndex}
        onSelect={setRequestedIndex}
        onOpen={openEvent}
      />
    </Card>
  );
}
