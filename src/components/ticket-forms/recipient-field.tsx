import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { MAX_TEXT_LENGTH } from '@/domain/limits';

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
