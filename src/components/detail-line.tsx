import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './ui/app-text';
import type { TextColor } from './ui/tones';

interface DetailLineProps {
  parts: readonly string[];
  color: TextColor;
}

/**
 * Separates `parts` with dots and wraps between them, so that `Seats 7–8` stays on one line.
 * Every part has a leading dot; the negative margin clips the one that starts a line.
 */
export function DetailLine({ parts, color }: DetailLineProps): ReactElement {
  return (
    <View className="overflow-hidden">
      <View className="-ml-3 flex-row flex-wrap">
        {parts.map((part, index) => (
          <View key={index} className="shrink flex-row">
            <AppText aria-hidden variant="secondary" color={color} className="w-3 text-center">
              ·
            </AppText>
            <AppText variant="secondary" color={color} className="shrink">
              {part}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
