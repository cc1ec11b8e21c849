import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

/** A touch becomes a drag or a scroll according to the direction in which it first moves this far. */
const DIRECTION_THRESHOLD = 10;

interface ChartSurfaceProps {
  /** Prefixes the test ids of the gestures. */
  name: string;
  /** The spoken summary. */
  summary: string;
  width: number;
  height: number;
  onWidthChange: (width: number) => void;
  onDrag: (x: number) => void;
  onTap: (x: number) => void;
  children: ReactNode;
}

/** An SVG canvas that reports taps and horizontal drags, and leaves vertical drags to scrolling. */
export function ChartSurface({
  name,
  summary,
  width,
  height,
  onWidthChange,
  onDrag,
  onTap,
  children,
}: ChartSurfaceProps): ReactElement {
  const dragGesture = Gesture.Pan()
    .withTestId(`${name}-drag`)
    .runOnJS(true)
    .activeOffsetX([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .failOffsetY([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .onStart(({ x }) => onDrag(x))
    .onUpdate(({ x }) => onDrag(x));
  const tapGesture = Gesture.Tap()
    .withTestId(`${name}-tap`)
    .runOnJS(true)
    .maxDistance(DIRECTION_THRESHOLD)
    .onEnd(({ x }, isSuccessful) => {
      if (isSuccessful) onTap(x);
    });

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={summary}
        collapsable={false}
        style={{ height }}
        onLayout={({ nativeEvent }) => onWidthChange(nativeEvent.layout.width)}
      >
        <Svg width={width} height={height} style={{ pointerEvents: 'none' }}>
          {children}
        </Svg>
      </View>
    </GestureDetector>
  );
}
