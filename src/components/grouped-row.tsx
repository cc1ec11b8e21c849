import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Draws one row's part of a `RowGroup`, for a virtualized list, where rows have no shared parent. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactElement {
  return (
    <View
      className={mergeClassNames(
        'mx-4 overflow-hidden border-x border-b border-border bg-surface',
        isFirst && 'rounded-t-card border-t',
        isLast && 'rounded-b-card',
      )}
    >
      {children}
    </View>
  );
}
