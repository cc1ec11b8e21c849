import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

import { AppText } from './app-text';
import { TINT_CLASSES, type Tone } from './tones';

interface PillProps {
  label: string;
  tone: Tone;
  className?: string;
}

export function Pill({ label, tone, className }: PillProps): ReactElement {
  return (
    <View className={mergeClassNames('rounded-pill px-2 py-[3px]', TINT_CLASSES[tone], className)}>
      <AppText variant="label" color={tone} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}
