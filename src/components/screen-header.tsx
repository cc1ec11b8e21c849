import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './ui/app-text';
import { IconButton } from './ui/icon-button';

const HEADER_CLASSES = 'min-h-[60px] flex-row items-center gap-2 px-4 py-2';
/** A larger title would be truncated between the buttons. */
const MAX_TITLE_FONT_SCALE = 1.3;

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Shows a close button instead of a back button, for a screen that slides up. */
  isClosable?: boolean;
  /** Defaults to leaving the screen. */
  onBack?: () => void;
  actions?: ReactNode;
}

/** The header of a pushed screen. */
export function ScreenHeader({
  title,
  subtitle,
  isClosable = false,
  onBack,
  actions,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View className={HEADER_CLASSES}>
      <IconButton
        icon={isClosable ? 'close' : 'chevron-back'}
        label={isClosable ? 'Close' : 'Back'}
        onPress={onBack ?? navigation.goBack}
      />
      <View className="flex-1">
        {title ? (
          <AppText
            role="heading"
            variant="subheading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            className="text-center"
          >
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText
            variant="label"
            color="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            className="text-center"
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View className="min-w-11 flex-row items-center justify-end gap-2">{actions}</View>
    </View>
  );
}

/** The header of a tab's root screen. */
export function TabHeader({
  title,
  actions,
}: {
  title: string;
  actions?: ReactNode;
}): ReactElement {
  return (
    <View className={HEADER_CLASSES}>
      <AppText role="heading" variant="title" className="flex-1">
        {title}
      </AppText>
      {actions}
    </View>
  );
}
