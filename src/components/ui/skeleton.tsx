import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from './card';

/** Pulsing cards that stand for content that is loading. */
export function SkeletonList({ cardCount = 3 }: { cardCount?: number }): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={pulseStyle}>
      <View className="gap-3">
        {Array.from({ length: cardCount }, (_, index) => (
          <Card key={index} className="gap-3.5">
            <View className="flex-row items-center gap-3">
              <View className="size-11 rounded-full bg-border" />
              <View className="flex-1 gap-2">
                <View className="h-3.5 w-3/5 rounded-full bg-border" />
                <View className="h-3 w-2/5 rounded-full bg-border" />
              </View>
            </View>
            <View className="h-2 rounded-full bg-border" />
          </Card>
        ))}
      </View>
    </Animated.View>
  );
}
