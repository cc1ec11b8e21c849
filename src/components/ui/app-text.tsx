import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

import { TEXT_COLOR_CLASSES, type TextColor } from './tones';

const VARIANT_CLASSES = {
  title: 'font-heading text-[28px] leading-[34px]',
  heading: 'font-heading text-[22px] leading-[28px]',
  subheading: 'font-heading text-[18px] leading-[24px]',
  figure: 'font-strong text-[30px] leading-[36px]',
  figureSmall: 'font-strong text-[18px] leading-[24px]',
  body: 'font-regular text-[15px] leading-[21px]',
  bodyStrong: 'font-strong text-[15px] leading-[21px]',
  secondary: 'font-regular text-[13px] leading-[18px]',
  secondaryStrong: 'font-strong text-[13px] leading-[18px]',
  caption: 'font-regular text-[12px] leading-[16px]',
  label: 'font-strong text-[12px] leading-[16px]',
  overline: 'font-strong text-[12px] uppercase leading-[16px] tracking-[0.4px]',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;

const LARGE_VARIANTS: readonly TextVariant[] = ['title', 'heading', 'figure'];

const styles = StyleSheet.create({
  // Raleway's default digits are old-style.
  liningDigits: { fontVariant: ['lining-nums'] },
  tabularDigits: { fontVariant: ['tabular-nums'] },
});

export interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: TextVariant;
  color?: TextColor;
  /** Gives all digits one width, for amounts in columns. The figure variants always do. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'foreground',
  isTabular = variant === 'figure' || variant === 'figureSmall',
  className,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? 1.5 : 2}
      {...textProps}
      className={mergeClassNames(VARIANT_CLASSES[variant], TEXT_COLOR_CLASSES[color], className)}
      style={[isTabular ? styles.tabularDigits : styles.liningDigits, style]}
    />
  );
}
