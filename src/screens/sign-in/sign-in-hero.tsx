import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BrandMark } from '@/components/brand-mark';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { darkenColor } from '@/lib/team-color';
import { fixedColors } from '@/lib/theme';

const SHORT_WINDOW_HEIGHT = 700;
const GRADIENT_COLORS = [fixedColors.brandNavy, darkenColor(fixedColors.brandNavy, 0.62)] as const;

/** With `onBack`, the header is compact, which leaves room for a form above the keyboard. */
export function SignInHero({ onBack }: { onBack?: () => void }): ReactElement {
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  return (
    <View className="bg-brandNavy">
      {!onBack && <LinearGradient colors={GRADIENT_COLORS} style={StyleSheet.absoluteFill} />}
      {onBack ? (
        <View className="flex-row items-center gap-3 py-4 pl-2.5 pr-6">
          <Touchable
            label="Back"
            onPress={onBack}
            className="-mr-2 size-11 items-center justify-center"
          >
            <Icon name="chevron-back" size={24} color="white" />
          </Touchable>
          <BrandMark size={36} />
          <AppText variant="heading" color="white" allowFontScaling={false}>
            Homestand
          </AppText>
        </View>
      ) : (
        <View className={isShortWindow ? 'p-6 pt-3' : 'px-6 pb-9 pt-14'}>
          <BrandMark />
          <AppText
            role="heading"
            variant="title"
            allowFontScaling={false}
            color="white"
            className="mt-5 text-[36px] leading-[42px]"
          >
            Homestand
          </AppText>
          <AppText
            color="white"
            maxFontSizeMultiplier={1.3}
            className="mt-1.5 text-[17px] leading-[23px] opacity-90"
          >
            Every seat, every game,{'\n'}and what your season really cost.
          </AppText>
        </View>
      )}
    </View>
  );
}
