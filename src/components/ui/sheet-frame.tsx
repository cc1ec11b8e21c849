import { createContext, type ReactElement, type ReactNode, useContext, useEffect } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/hooks/use-android-back';
import { fixedColors } from '@/lib/theme';

import {
  selectTopSheet,
  SHEET_ANIMATION_MS,
  type SheetEntry,
  useOverlayStore,
} from './overlay-store';

const DISMISS_DRAG_DISTANCE = 80;
const BACKDROP_OPACITY = 0.55;

export const SheetEntryContext = createContext<SheetEntry | null>(null);

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: fixedColors.black },
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: { flexShrink: 1 },
});

interface SheetFrameProps {
  label: string;
  /** Shown under the handle; dragging it down dismisses the sheet. */
  header: ReactNode;
  children: ReactNode;
  /** Runs before a dismissal by backdrop, drag or Android back; false cancels it. */
  confirmDismiss?: () => Promise<boolean>;
}

/**
 * The backdrop, motion and dismissal gestures of a bottom sheet. It is not `aria-modal`, which would
 * hide the toast from screen readers; `OverlayHost` hides the screen instead.
 */
export function SheetFrame({
  label,
  header,
  children,
  confirmDismiss,
}: SheetFrameProps): ReactElement {
  const entry = useContext(SheetEntryContext);
  if (entry === null) throw new Error(`Sheet "${label}" must be rendered through openSheet`);
  const isTopSheet = useOverlayStore(selectTopSheet) === entry;
  const insets = useSafeAreaInsets();
  const slideDistance = useWindowDimensions().height / 2;
  const openProgress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    openProgress.set(withTiming(entry.isClosing ? 0 : 1, { duration: SHEET_ANIMATION_MS }));
  }, [entry.isClosing, openProgress]);

  const dismissSheet = async (): Promise<void> => {
    if (!confirmDismiss || (await confirmDismiss())) entry.close();
    else dragOffset.set(withTiming(0));
  };
  useAndroidBack(isTopSheet, dismissSheet);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE) void dismissSheet();
      else dragOffset.set(withTiming(0));
    });

  const backdropStyle = useAnimatedStyle(() => ({
    opacity: openProgress.get() * BACKDROP_OPACITY,
  }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: Math.min(openProgress.get() * 2, 1),
    transform: [{ translateY: (1 - openProgress.get()) * slideDistance + dragOffset.get() }],
  }));

  return (
    <View
      role="dialog"
      aria-label={label}
      collapsable={false}
      aria-hidden={!isTopSheet}
      onAccessibilityEscape={dismissSheet}
      style={[StyleSheet.absoluteFill, { pointerEvents: isTopSheet ? 'auto' : 'none' }]}
    >
      <Animated.View style={[styles.backdrop, backdropStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + 24 }]}
      >
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={dismissSheet}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View style={[styles.panel, panelStyle]}>
          <View
            className="shrink rounded-t-[24px] border border-b-0 border-border bg-background"
            style={{ paddingBottom: insets.bottom + 12 }}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="px-4 pb-3 pt-2">
                <View className="mb-3 h-[5px] w-[38px] self-center rounded-full bg-border" />
                {header}
              </View>
            </GestureDetector>
            {children}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}
