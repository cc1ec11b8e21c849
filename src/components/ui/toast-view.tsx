import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasLargeText } from '@/hooks/use-has-large-text';

import { AppText } from './app-text';
import { Icon } from './icon';
import { hideToast, type Toast } from './overlay-store';
import { Touchable } from './touchable';

const BRIEF_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 88;
const LARGE_TEXT_BOTTOM_OFFSET = 136;

interface ToastViewProps {
  toast: Toast;
  hasOpenSheet: boolean;
}

export function ToastView({ toast, hasOpenSheet }: ToastViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const bottomOffset = useHasLargeText() ? LARGE_TEXT_BOTTOM_OFFSET : BOTTOM_OFFSET;
  const isAtTop = hasOpenSheet || isKeyboardVisible;
  const { message, isError, action } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(
      hideToast,
      toast.action || toast.isError ? LONG_DURATION_MS : BRIEF_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <View
      role="status"
      className="absolute inset-x-4 min-h-12 flex-row items-center rounded-button bg-foreground pl-3.5"
      style={isAtTop ? { top: insets.top + 8 } : { bottom: insets.bottom + bottomOffset }}
    >
      <View className="flex-1 flex-row items-center gap-2 py-2.5 pr-2">
        {isError && <Icon name="alert-circle" color="background" />}
        <AppText variant="secondaryStrong" color="background" className="flex-1">
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          className="justify-center self-stretch border-x border-background/20 px-3"
        >
          <AppText variant="bodyStrong" color="background">
            {action.label}
          </AppText>
        </Touchable>
      )}
      <Touchable
        label="Hide message"
        onPress={hideToast}
        className="w-11 items-center justify-center self-stretch"
      >
        <Icon name="close" color="background" />
      </Touchable>
    </View>
  );
}
