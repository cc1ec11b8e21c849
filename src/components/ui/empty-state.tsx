import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import type { Tone } from './tones';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown as an alternative to `icon`. */
  illustration?: ReactNode;
  /** The buttons that lead on. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  tone,
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-5 py-8">
      <View className="mb-3">
        {icon ? <IconTile icon={icon} tone={tone} isLarge /> : illustration}
      </View>
      <AppText role="heading" variant="heading" className="text-center">
        {title}
      </AppText>
      <AppText color="muted" className="text-center">
        {message}
      </AppText>
      {children ? <View className="mt-3 gap-3 self-stretch">{children}</View> : null}
    </View>
  );
}
