import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useThemeColors } from '@/hooks/use-theme-colors';
import type { ColorName } from '@/lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon; the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'foreground' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useThemeColors()[color]} />;
}
