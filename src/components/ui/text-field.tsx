import {
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useThemeColors } from '@/hooks/use-theme-colors';
import { mergeClassNames } from '@/lib/class-names';
import { fontFamilies } from '@/lib/theme';

import { FormField, type FormFieldProps } from './form-field';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface TextFieldProps extends FormFieldProps, InputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  Input?: ComponentType<InputProps>;
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: 10,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    // The frame shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, maxHeight: 180, textAlignVertical: 'top' },
});

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  leading,
  trailing,
  Input = TextInput,
  ref,
  autoFocus = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  // On iOS, `autoFocus` ignores `selectTextOnFocus`, so typing would extend a prefilled value.
  const [shouldSelectOnMount] = useState(
    Platform.OS === 'ios' && autoFocus && inputProps.selectTextOnFocus,
  );
  useEffect(() => {
    if (shouldSelectOnMount) inputRef.current?.focus();
  }, [shouldSelectOnMount]);

  return (
    <FormField {...{ label, isLabelHidden, hint, error, className }}>
      <View
        className={mergeClassNames(
          'flex-row items-center gap-2 rounded-input bg-surface',
          // Border width plus padding is constant, so that focus does not move the text.
          isFocused ? 'border-2 border-primary px-3 py-0' : 'border border-border px-[13px] py-px',
          error && 'border-error',
        )}
      >
        {leading}
        <Input
          ref={inputRef}
          autoFocus={autoFocus && !shouldSelectOnMount}
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          {...inputProps}
          onFocus={(focusEvent) => {
            setIsFocused(true);
            onFocus?.(focusEvent);
          }}
          onBlur={(blurEvent) => {
            setIsFocused(false);
            onBlur?.(blurEvent);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.foreground },
            style,
          ]}
        />
        {trailing}
      </View>
    </FormField>
  );
}
