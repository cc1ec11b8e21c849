import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './app-text';
import { Icon } from './icon';
import { hideToast, type Toast } from './overlay-store';
import { Touchable } from './touchable';

const BRIEF_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 88;

interface ToastViewProps {
  toast: Toast;
  isAtTop: boolean;
}

export function ToastView({ toast, isAtTop }: ToastViewProps): ReactElement {
  const insets = useSafeAreaInsets();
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
      className="absolute inset-x-4 min-h-12 flex-row items-center gap-2.5 rounded-button bg-foreground pl-3.5"
      style={isAtTop ? { top: insets.top + 8 } : { bottom: insets.bottom + BOTTOM_OFFSET }}
    >
      <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color="background" />
      <AppText variant="secondaryStrong" color="background" className="flex-1 py-2.5 pr-2">
        {message}
      </AppText>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          className="justify-center self-stretch border-l border-background/20 px-4"
        >
          <AppText variant="bodyStrong" color="background">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
