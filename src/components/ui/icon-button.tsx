import type { ReactElement } from 'react';

import { mergeClassNames } from '@/lib/class-names';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const VARIANT_CLASSES = { surface: 'bg-surface', primary: 'bg-primary', plain: '' };

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      className={mergeClassNames(
        'size-11 items-center justify-center rounded-input',
        VARIANT_CLASSES[variant],
      )}
    >
      <Icon name={icon} size={22} color={variant === 'primary' ? 'onPrimary' : 'foreground'} />
    </Touchable>
  );
}
