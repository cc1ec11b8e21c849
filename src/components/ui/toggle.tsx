import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { mergeClassNames } from '@/lib/class-names';
import { playSelectionHaptic } from '@/lib/haptics';

import { ROW_CLASSES, RowContent, type RowContentProps } from './list-row';
import { Touchable } from './touchable';

/** The track's width, less its padding and the thumb. */
const THUMB_TRAVEL = 20;
const THUMB_ANIMATION_MS = 150;

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** Content before the track that is part of the touch target. */
  children?: ReactNode;
  className?: string;
}

export function Toggle({
  label,
  isOn,
  onChange,
  children,
  className = 'min-h-11 justify-center',
}: ToggleProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: THUMB_ANIMATION_MS }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isOn);
      }}
      className={className}
    >
      {children}
      <View
        className={mergeClassNames(
          'h-7 w-12 flex-row items-center rounded-full px-[3px]',
          isOn ? 'bg-primary' : 'bg-muted/30',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View className="size-[22px] rounded-full bg-white" />
        </Animated.View>
      </View>
    </Touchable>
  );
}

type ToggleRowProps = RowContentProps & Pick<ToggleProps, 'isOn' | 'onChange'>;

export function ToggleRow({ isOn, onChange, ...contentProps }: ToggleRowProps): ReactElement {
  const label = [contentProps.title, contentProps.subtitle].filter(Boolean).join(', ');
  return (
    <Toggle label={label} isOn={isOn} onChange={onChange} className={ROW_CLASSES}>
      <RowContent {...contentProps} />
    </Toggle>
  );
}
