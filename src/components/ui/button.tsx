import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useThemeColors } from '@/hooks/use-theme-colors';
import { mergeClassNames } from '@/lib/class-names';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'border border-border bg-surface', color: 'foreground' },
  destructive: { className: 'bg-error/12', color: 'error' },
  plain: { className: 'min-h-11', color: 'muted' },
  link: { className: 'min-h-11 px-0', color: 'primary' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Replaces `label` for screen readers, where the visible text lacks context. */
  accessibilityLabel?: string;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  className,
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const { color, className: variantClassName } = VARIANTS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      className={mergeClassNames(
        'flex-row items-center justify-center gap-2 px-3 py-1.5',
        isCompact ? 'min-h-11 rounded-input' : 'min-h-[52px] rounded-button',
        variantClassName,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && <Icon name={icon} size={isCompact ? 17 : 19} color={color} />}
      <AppText
        variant={isCompact ? 'secondaryStrong' : 'bodyStrong'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}
