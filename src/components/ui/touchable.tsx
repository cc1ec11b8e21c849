import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

interface TouchableProps extends PressableProps {
  /** The accessibility label. */
  label: string;
}

/** The base of every control: a required label, a role and pressed feedback. */
export function Touchable({
  label,
  role = 'button',
  className,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...pressableProps}
      className={mergeClassNames('active:opacity-60', className)}
    />
  );
}
