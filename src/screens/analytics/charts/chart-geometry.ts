import type { Axis } from '@/domain/analytics/chart-axes';

export const AXIS_FONT_SIZE = 11;
/** An upper bound for the digits and letters of an axis label at `AXIS_FONT_SIZE`. */
export const AXIS_CHARACTER_WIDTH = 6.8;

const PLOT_INSETS = { top: 10, right: 6, bottom: 26, labelGap: 8 };
const BAR_WIDTH = { min: 1, max: 28, slotFraction: 0.68 };
const MIN_BAR_HEIGHT = 2;
const BAR_RADIUS = 3;

/** The area inside the axes, in SVG coordinates. */
export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

interface Position {
  x: number;
  y: number;
}

export function getPlot(width: number, height: number, amountAxis: Axis): Plot {
  const labelLength = Math.max(...amountAxis.ticks.map(({ label }) => label.length));
  return {
    left: labelLength * AXIS_CHARACTER_WIDTH + PLOT_INSETS.labelGap,
    right: width - PLOT_INSETS.right,
    top: PLOT_INSETS.top,
    bottom: height - PLOT_INSETS.bottom,
  };
}

export function getX({ left, right }: Plot, { min, max }: Axis, value: number): number {
  return left + ((value - min) / (max - min)) * (right - left);
}

export function getY({ top, bottom }: Plot, { min, max }: Axis, value: number): number {
  return bottom - ((value - min) / (max - min)) * (bottom - top);
}

export function findNearestIndex(coordinates: readonly number[], target: number): number {
  const distances = coordinates.map((coordinate) => Math.abs(coordinate - target));
  return distances.indexOf(Math.min(...distances));
}

export function buildLinePath(positions: readonly Position[]): string {
  return positions
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}

export function getBarWidth(slotWidth: number): number {
  return Math.min(Math.max(slotWidth * BAR_WIDTH.slotFraction, BAR_WIDTH.min), BAR_WIDTH.max);
}

/** Returns a bar from `baselineY` to `tip`, rounded at the tip. A bar of zero stays visible. */
export function buildBarPath(tip: Position, baselineY: number, width: number): string {
  const direction = tip.y > baselineY ? 1 : -1;
  const height = Math.max(Math.abs(tip.y - baselineY), MIN_BAR_HEIGHT);
  const radius = Math.min(BAR_RADIUS, width / 4, height);
  const sideY = direction * (height - radius);
  const cornerY = direction * radius;
  return (
    `M${tip.x - width / 2} ${baselineY}v${sideY}q0 ${cornerY} ${radius} ${cornerY}` +
    `h${width - 2 * radius}q${radius} 0 ${radius} ${-cornerY}v${-sideY}z`
  );
}
