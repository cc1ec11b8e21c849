import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

/** The screen's gutter and the card's padding and border, on both sides. */
const HORIZONTAL_INSET = 2 * (16 + 14 + 1);

/** Starts at the expected width, so that the chart is drawn without waiting for its layout. */
export function useChartWidth(): [width: number, setWidth: (width: number) => void] {
  const [width, setWidth] = useState(useWindowDimensions().width - HORIZONTAL_INSET);
  // A hidden screen reports a width of 0.
  return [width, (measuredWidth) => setWidth(measuredWidth || width)];
}
