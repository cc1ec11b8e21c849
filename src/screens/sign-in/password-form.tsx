import { type ReactElement, useRef } from 'react';
import { type TextInput, View } from 'react-native';

import { FailureBanner } from '@/components/auth/failure-banner';
import { PasswordField } from '@/components/auth/password-field';
import { Button } from '@/components/ui/button';
import { useAppActions } from '@/store/app-context';

import { EmailField } from './email-field';
import { type CredentialsFormProps, useCredentialsForm } from './use-credentials-form';

interface PasswordFormProps extends CredentialsFormProps {
  onResetPassword: () => void;
  onSignUp: () => void;
}

export function PasswordForm({
  onResetPassword,
  onSignUp,
  ...formProps
}: PasswordFormProps): ReactElement {
  const { signInWithPassword } = useAppActions();
  const { emailField, passwordField, request, validateFields, sendCode } =
    useCredentialsForm(formProps);
  const passwordRef = useRef<TextInput>(null);

  function submitForm(): void {
    const password = passwordField.value;
    if (!validateFields(password === '' ? 'Enter your password' : null)) return;
    void request.run('signIn', () =>
      signInWithPassword({ email: emailField.value.trim(), password }),
    );
  }

  return (
    <>
      <EmailField
        {...emailField}
        autoComplete="username"
        autoFocus={emailField.value === ''}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        {...passwordField}
        ref={passwordRef}
        autoFocus={emailField.value !== ''}
        onSubmitEditing={submitForm}
      />
      <FailureBanner failure={request.failure} />
      <Button label="Sign in" isLoading={request.pendingName === 'signIn'} onPress={submitForm} />
      <Button
        label="Email me a code"
        variant="secondary"
        isLoading={request.pendingName === 'sendCode'}
        onPress={() => {
          if (validateFields()) sendCode();
        }}
      />
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <Button label="Forgot password?" variant="link" isCompact onPress={onResetPassword} />
        <Button label="Create an account" variant="link" isCompact onPress={onSignUp} />
      </View>
    </>
  );
}
