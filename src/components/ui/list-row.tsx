import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/use-has-large-text';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import type { Tone } from './tones';
import { Touchable } from './touchable';

export const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-3 px-3.5 py-3';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** The color of the icon tile. `error` colors the title too. */
  tone?: Tone;
  /** Shown before the text, as an alternative to `icon`. */
  leading?: ReactNode;
}

export function RowContent({
  title,
  subtitle,
  icon,
  tone,
  leading,
}: RowContentProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <>
      {icon && !hasLargeText ? <IconTile icon={icon} tone={tone} /> : leading}
      <View className="flex-1">
        <AppText variant="bodyStrong" color={tone === 'error' ? 'error' : 'foreground'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  value?: string;
  /** Replaces the chevron. In a row with `onPress`, it must not be a control. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ value, trailing, onPress, ...contentProps }: ListRowProps): ReactElement {
  const content = (
    <>
      <RowContent {...contentProps} />
      {value ? (
        <AppText variant="bodyStrong" color="muted" className="max-w-[50%] text-right">
          {value}
        </AppText>
      ) : null}
      {trailing === undefined && onPress ? (
        <Icon name="chevron-forward" size={18} color="muted" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;

  const label = [contentProps.title, contentProps.subtitle, value].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={() => onPress()} className={ROW_CLASSES}>
      {content}
    </Touchable>
  );
}
