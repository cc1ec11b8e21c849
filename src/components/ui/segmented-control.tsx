import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

import { AppText } from './app-text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value extends string> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  /** Null selects no option. */
  value: Value | null;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClassNames(
        'flex-row flex-wrap rounded-input border border-border bg-surface',
        className,
      )}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 grow p-[3px]"
          >
            <View
              className={mergeClassNames(
                'grow items-center justify-center rounded-[9px] px-1',
                isSelected && 'bg-primary',
              )}
            >
              <AppText variant="secondaryStrong" color={isSelected ? 'onPrimary' : 'muted'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
