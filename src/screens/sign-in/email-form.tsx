import type { ReactElement } from 'react';

import { FailureBanner } from '@/components/auth/failure-banner';
import { Button } from '@/components/ui/button';

import { EmailField } from './email-field';
import { type CredentialsFormProps, useCredentialsForm } from './use-credentials-form';

export function EmailForm({
  onUsePassword,
  ...formProps
}: CredentialsFormProps & { onUsePassword: () => void }): ReactElement {
  const { emailField, request, validateFields, sendCode } = useCredentialsForm(formProps);

  function submitForm(): void {
    if (validateFields()) sendCode();
  }

  return (
    <>
      <EmailField {...emailField} returnKeyType="send" onSubmitEditing={submitForm} />
      <FailureBanner failure={request.failure} />
      <Button
        label="Email me a code"
        isLoading={request.pendingName !== null}
        onPress={submitForm}
      />
      <Button label="Use a password" variant="secondary" onPress={onUsePassword} />
    </>
  );
}
