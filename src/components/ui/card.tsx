import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

export const CARD_CLASSES = 'overflow-hidden rounded-card border border-border bg-surface';

export function Card({ className, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} className={mergeClassNames(CARD_CLASSES, 'p-3.5', className)} />;
}

export function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}

/** A card of rows, with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className={CARD_CLASSES}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}
