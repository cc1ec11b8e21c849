import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

import { Icon, type IconName } from './icon';
import { TINT_CLASSES, type Tone } from './tones';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'primary', isLarge }: IconTileProps): ReactElement {
  return (
    <View
      className={mergeClassNames(
        'items-center justify-center',
        isLarge ? 'size-12 rounded-input' : 'size-[38px] rounded-[11px]',
        TINT_CLASSES[tone],
      )}
    >
      <Icon name={icon} size={isLarge ? 24 : 19} color={tone} />
    </View>
  );
}
