import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from './app-text';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { SheetFrame } from './sheet-frame';
import type { Tone } from './tones';

interface SheetProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Scrolls when it is taller than the space above the keyboard. */
  children?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Pass `confirmDiscard` while the sheet holds unsaved edits. */
  confirmDismiss?: () => Promise<boolean>;
}

/** The layout of a bottom sheet. Render it from a component that is passed to `openSheet`. */
export function Sheet({
  title,
  message,
  icon,
  tone,
  children,
  footer,
  confirmDismiss,
}: SheetProps): ReactElement {
  const header = (
    <View className="flex-row items-center gap-3">
      {icon && <IconTile icon={icon} tone={tone} isLarge />}
      <AppText role="heading" variant="heading" className="flex-1">
        {title}
      </AppText>
    </View>
  );
  return (
    <SheetFrame label={title} header={header} confirmDismiss={confirmDismiss}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        className="shrink grow-0"
        contentContainerClassName="gap-3 px-4 pb-1"
      >
        {message ? <AppText color="muted">{message}</AppText> : null}
        {children}
      </ScrollView>
      {footer ? <View className="gap-2.5 px-4 pt-3">{footer}</View> : null}
    </SheetFrame>
  );
}
