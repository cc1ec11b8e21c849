import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The footer's height plus room for a field's error message. */
const FOCUSED_FIELD_OFFSET = 124;

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, gap: 12, paddingHorizontal: 16, paddingBottom: 24 },
});

interface ScreenContainerProps {
  header: ReactNode;
  children: ReactNode;
  /** The main actions, laid out in a row above the keyboard and the safe area. */
  footer?: ReactNode;
}

export function ScreenContainer({ header, children, footer }: ScreenContainerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: bottomInset }}
    >
      {header}
      <View className="flex-1">{children}</View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View className="flex-row gap-2 border-t border-border bg-background px-4 py-3">
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** A screen's scrolling body: applies the gutter and card spacing, and reveals the focused field. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: KeyboardAwareScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[styles.scrollContent, contentContainerStyle]}
    />
  );
}
