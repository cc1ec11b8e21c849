import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './ui/icon';

export function BrandMark({ size = 64 }: { size?: number }): ReactElement {
  return (
    <View
      className="items-center justify-center bg-brandGold"
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    >
      <Icon name="ticket" size={size * 0.58} color="brandNavy" />
    </View>
  );
}
