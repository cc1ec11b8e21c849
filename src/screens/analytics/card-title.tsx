import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';

export function CardTitle({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <AppText role="heading" variant="subheading">
        {title}
      </AppText>
      <AppText variant="secondary" color="muted" isTabular>
        {detail}
      </AppText>
    </View>
  );
}
