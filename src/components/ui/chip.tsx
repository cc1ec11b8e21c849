import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  role?: 'checkbox' | 'radio' | 'button';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  role = 'checkbox',
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const color = isSelected ? 'onPrimary' : 'foreground';
  return (
    <Touchable
      role={role}
      label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className="max-w-full py-1"
    >
      <View
        className={mergeClassNames(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-surface',
        )}
      >
        {icon && <Icon name={icon} size={14} color={color} />}
        <AppText variant="secondaryStrong" color={color} className="shrink">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

interface ChipGroupProps {
  children: ReactNode;
  /** Scrolls sideways through the screen's gutter instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipGroup({ children, isScrollable = false }: ChipGroupProps): ReactElement {
  if (!isScrollable) return <View className="flex-row flex-wrap gap-x-1.5">{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-1.5 px-4"
    >
      {children}
    </ScrollView>
  );
}
