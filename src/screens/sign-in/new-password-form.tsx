import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';

import { FailureBanner } from '@/components/auth/failure-banner';
import { PasswordField } from '@/components/auth/password-field';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { validateNewPassword } from '@/domain/credentials';

import { EmailField } from './email-field';
import { type CredentialsFormProps, useCredentialsForm } from './use-credentials-form';

/** Serves both sign-up and a forgotten password: the password is sent together with the code. */
export function NewPasswordForm(formProps: CredentialsFormProps): ReactElement {
  const { emailField, passwordField, request, validateFields, sendCode } =
    useCredentialsForm(formProps);
  const passwordRef = useRef<TextInput>(null);

  function submitForm(): void {
    if (validateFields(validateNewPassword(passwordField.value))) sendCode(passwordField.value);
  }

  return (
    <>
      <AppText color="muted">
        Choose a password. We’ll e-mail you a code to confirm that it’s you.
      </AppText>
      <EmailField
        {...emailField}
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField {...passwordField} isNew ref={passwordRef} onSubmitEditing={submitForm} />
      <FailureBanner failure={request.failure} />
      <Button label="Continue" isLoading={request.pendingName !== null} onPress={submitForm} />
    </>
  );
}
