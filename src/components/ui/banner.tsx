import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { mergeClassNames } from '@/lib/class-names';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { TINT_CLASSES, type Tone } from './tones';
import { Touchable } from './touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, icon, title, message, action }: BannerProps): ReactElement {
  const isAlert = tone === 'error';
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      className={mergeClassNames(
        'min-h-14 flex-row items-center gap-3 rounded-card px-3.5 py-2.5',
        TINT_CLASSES[tone],
      )}
    >
      <Icon name={icon} size={22} color={tone} />
      <View className="flex-1">
        <AppText variant="bodyStrong">{title}</AppText>
        {message ? (
          <AppText variant="secondary" color="muted">
            {message}
          </AppText>
        ) : null}
      </View>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 max-w-[35%] justify-center"
        >
          <AppText variant="secondaryStrong" color={tone} className="text-right">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
