import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';

interface SectionHeaderProps {
  title: string;
  /** Shows small capitals instead of a heading. */
  isSubtle?: boolean;
  trailing?: ReactNode;
}

export function SectionHeader({
  title,
  isSubtle = false,
  trailing,
}: SectionHeaderProps): ReactElement {
  return (
    <View className="-mb-1 mt-1 flex-row items-center justify-between gap-3">
      <AppText
        role="heading"
        variant={isSubtle ? 'overline' : 'subheading'}
        color={isSubtle ? 'muted' : 'foreground'}
        className="shrink"
      >
        {title}
      </AppText>
      {trailing}
    </View>
  );
}
