import type { ReactElement } from 'react';

import { MAX_TEXT_LENGTH } from '@/domain/limits';

import { TextField, type TextFieldProps } from '../ui/text-field';

export function RecipientField(fieldProps: TextFieldProps): ReactElement {
  return (
    <TextField
      maxLength={MAX_TEXT_LENGTH}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
