import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { MIN_PASSWORD_LENGTH } from '@/domain/credentials';

interface PasswordFieldProps extends Omit<TextFieldProps, 'label'> {
  /** Lets the password manager suggest a password instead of filling a saved one. */
  isNew?: boolean;
}

export function PasswordField({ isNew = false, ...fieldProps }: PasswordFieldProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label={isNew ? 'New password' : 'Password'}
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      leading={<Icon name="lock-closed-outline" size={18} color="muted" />}
      trailing={
        <View className="-mr-3">
          <IconButton
            variant="plain"
            icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isVisible ? 'Hide password' : 'Show password'}
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
      {...fieldProps}
    />
  );
}
