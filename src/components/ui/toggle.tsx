import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';
import { playSelectionHaptic } from '@/lib/haptics';

import { ROW_CLASSES, RowContent, type RowContentProps } from './list-row';
import { Touchable } from './touchable';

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
          'h-7 w-12 justify-center rounded-full px-[3px]',
          isOn ? 'items-end bg-primary' : 'items-start bg-muted/30',
        )}
      >
        <View className="size-[22px] rounded-full bg-white" />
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
