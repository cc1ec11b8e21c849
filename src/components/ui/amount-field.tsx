import type { ReactElement } from 'react';
import MaskInput from 'react-native-mask-input';

import { AppText } from './app-text';
import { type InputProps, TextField, type TextFieldProps } from './text-field';

/** Accepts every character: a filtering mask would turn `6,560` into $6.56 and `-5` into $5. */
function createPassThroughMask(text = ''): RegExp[] {
  return text.split('').map(() => /[\s\S]/);
}

function AmountInput({ onChangeText, ...inputProps }: InputProps): ReactElement {
  return (
    <MaskInput
      {...inputProps}
      mask={createPassThroughMask}
      onChangeText={(text) => onChangeText?.(text)}
    />
  );
}

/** A dollar field that holds the text as typed. Parse its value with `parseAmountCents`. */
export function AmountField(fieldProps: Omit<TextFieldProps, 'leading' | 'Input'>): ReactElement {
  return (
    <TextField
      keyboardType="decimal-pad"
      returnKeyType="done"
      placeholder=""
      {...fieldProps}
      Input={AmountInput}
      leading={
        <AppText aria-hidden color="muted">
          $
        </AppText>
      }
    />
  );
}
