import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';

export function EmailField(fieldProps: Omit<TextFieldProps, 'label'>): ReactElement {
  return (
    <TextField
      label="E-mail"
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon name="mail-outline" size={18} color="muted" />}
      {...fieldProps}
    />
  );
}
