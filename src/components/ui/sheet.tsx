import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { type Text, View } from 'react-native';

import { usePlatformAdapters } from '@/store/app-context';

import { AppText } from './app-text';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { SHEET_ANIMATION_MS } from './overlay-store';
import { SheetFrame } from './sheet-frame';
import { SheetScrollView } from './sheet-scroll-view';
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
  const { screenReader } = usePlatformAdapters();
  const headingRef = useRef<Text>(null);

  // Delayed, because screen readers skip the sheet while it is transparent.
  useEffect(() => {
    const timeout = setTimeout(() => {
      if (headingRef.current) screenReader.moveFocus(headingRef.current);
    }, SHEET_ANIMATION_MS);
    return () => clearTimeout(timeout);
  }, [screenReader, title]);

  const header = (
    <View className="flex-row items-center gap-3">
      {icon && <IconTile icon={icon} tone={tone} isLarge />}
      <AppText ref={headingRef} role="heading" variant="heading" className="flex-1">
        {title}
      </AppText>
    </View>
  );
  return (
    <SheetFrame label={title} header={header} confirmDismiss={confirmDismiss}>
      <SheetScrollView>
        {message ? <AppText color="muted">{message}</AppText> : null}
        {children}
      </SheetScrollView>
      {footer ? <View className="gap-2.5 px-4 pt-3">{footer}</View> : null}
    </SheetFrame>
  );
}
