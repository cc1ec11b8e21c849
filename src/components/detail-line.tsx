import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './ui/app-text';
import type { TextColor } from './ui/tones';

interface DetailLineProps {
  parts: readonly string[];
  color: TextColor;
}

/** Joins `parts` with dots and wraps between them, so that `Seats 7–8` stays on one line. */
export function DetailLine({ parts, color }: DetailLineProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-1">
      {parts.map((part, index) => (
        <AppText key={index} variant="secondary" color={color} className="shrink">
          {index < parts.length - 1 ? `${part} ·` : part}
        </AppText>
      ))}
    </View>
  );
}
