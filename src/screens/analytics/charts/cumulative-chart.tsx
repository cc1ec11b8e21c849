import { subDays } from 'date-fns/subDays';
import { type ReactElement, useMemo, useState } from 'react';
import { Circle, G, Line, Path } from 'react-native-svg';

import { Card } from '@/components/ui/card';
import type { CumulativePoint } from '@/domain/analytics/build-analytics';
import { type Axis, buildAmountAxis, buildDateAxis } from '@/domain/analytics/chart-axes';
import { summarizeCumulativeChart } from '@/domain/analytics/chart-summaries';
import { formatFullDate } from '@/domain/date-format';
import { useThemeColors } from '@/hooks/use-theme-colors';

import { buildLinePath, findNearestIndex, getPlot, getX, getY, type Plot } from './chart-geometry';
import { ChartGrid } from './chart-grid';
import { ChartSurface } from './chart-surface';
import { CumulativeLegend } from './cumulative-legend';
import { type AmountKey, listSeries } from './cumulative-series';
import { CardTitle } from '../card-title';
import { useChartWidth } from './use-chart-width';

const CHART_HEIGHT = 168;

interface CumulativeLayout {
  plot: Plot;
  amountAxis: Axis;
  dateLabels: { x: number; label: string }[];
  /** The x coordinate of each point. */
  xCoordinates: number[];
  paths: Record<AmountKey, string>;
}

/** The lines rise from zero on the day before the first point, so that one point draws a line. */
function layOutChart(points: readonly CumulativePoint[], width: number): CumulativeLayout {
  const amountAxis = buildAmountAxis(
    points.flatMap(({ costCents, salesCents, profitCents }) => [
      costCents,
      salesCents,
      profitCents,
    ]),
  );
  const dates = points.map(({ dateMs }) => dateMs);
  const dateAxis = buildDateAxis(subDays(Math.min(...dates), 1).getTime(), Math.max(...dates));
  const plot = getPlot(width, CHART_HEIGHT, amountAxis);
  const buildPath = (key: AmountKey): string =>
    buildLinePath([
      { x: plot.left, y: getY(plot, amountAxis, 0) },
      ...points.map((point) => ({
        x: getX(plot, dateAxis, point.dateMs),
        y: getY(plot, amountAxis, point[key]),
      })),
    ]);

  return {
    plot,
    amountAxis,
    dateLabels: dateAxis.ticks.map(({ value, label }) => ({
      x: getX(plot, dateAxis, value),
      label,
    })),
    xCoordinates: dates.map((dateMs) => getX(plot, dateAxis, dateMs)),
    paths: {
      costCents: buildPath('costCents'),
      salesCents: buildPath('salesCents'),
      profitCents: buildPath('profitCents'),
    },
  };
}

interface CumulativeChartProps {
  title: string;
  points: readonly CumulativePoint[];
}

export function CumulativeChart({ title, points }: CumulativeChartProps): ReactElement | null {
  const colors = useThemeColors();
  const [width, setWidth] = useChartWidth();
  const [selectedIndex, setSelectedIndex] = useState(Infinity);
  const layout = useMemo(() => layOutChart(points, width), [points, width]);
  const { plot, amountAxis, dateLabels, xCoordinates, paths } = layout;

  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return null;
  const point = points[selectedIndex] ?? lastPoint;
  const cursorX = xCoordinates[selectedIndex] ?? plot.right;
  const series = listSeries(lastPoint);
  const selectPoint = (x: number): void => setSelectedIndex(findNearestIndex(xCoordinates, x));

  return (
    <Card className="gap-1.5 pb-2.5">
      <CardTitle
        title={title}
        detail={point === lastPoint ? 'Total' : formatFullDate(new Date(point.dateMs))}
      />
      <CumulativeLegend series={series} point={point} />
      <ChartSurface
        name="cumulative-chart"
        summary={summarizeCumulativeChart(firstPoint, lastPoint)}
        width={width}
        height={CHART_HEIGHT}
        onWidthChange={setWidth}
        onDrag={selectPoint}
        onTap={selectPoint}
      >
        <ChartGrid plot={plot} amountAxis={amountAxis} dateLabels={dateLabels} />
        <Path
          d={`${paths.salesCents}V${getY(plot, amountAxis, 0)}z`}
          fill={colors.info}
          fillOpacity={0.12}
        />
        {point !== lastPoint && (
          <Line x1={cursorX} x2={cursorX} y1={plot.top} y2={plot.bottom} stroke={colors.muted} />
        )}
        {series.map(({ key, color, strokeWidth, strokeDasharray }) => (
          <G key={key}>
            <Path
              d={paths[key]}
              fill="none"
              stroke={colors[color]}
              strokeWidth={strokeWidth}
              strokeDasharray={strokeDasharray}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <Circle
              cx={cursorX}
              cy={getY(plot, amountAxis, point[key])}
              r={4.5}
              fill={colors[color]}
              stroke={colors.surface}
              strokeWidth={1.5}
            />
          </G>
        ))}
      </ChartSurface>
    </Card>
  );
}
