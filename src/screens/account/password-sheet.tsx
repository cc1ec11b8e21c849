import { type ReactElement, useState } from 'react';

import { CodeForm } from '@/components/auth/code-form';
import { FailureBanner } from '@/components/auth/failure-banner';
import { PasswordField } from '@/components/auth/password-field';
import { getFieldError, useAuthRequest } from '@/components/auth/use-auth-request';
import { Button } from '@/components/ui/button';
import { confirmDiscard } from '@/components/ui/confirm-sheet';
import { Sheet } from '@/components/ui/sheet';
import { validateNewPassword } from '@/domain/credentials';
import { requestCode } from '@/lib/api/auth';
import { useApiClient } from '@/store/app-context';

interface PasswordSheetProps {
  title: string;
  email: string;
  onSaved: () => void;
}

/** Asks for a new password, then for the e-mailed code that confirms it. */
export function PasswordSheet({ title, email, onSaved }: PasswordSheetProps): ReactElement {
  const apiClient = useApiClient();
  const request = useAuthRequest<'sendCode'>();
  const [password, setPassword] = useState('');
  const [passwordError, setPasswordError] = useState<string | null>(null);
  const [submittedPassword, setSubmittedPassword] = useState<string | null>(null);
  const confirmDismiss = password === '' ? undefined : confirmDiscard;

  function changePassword(text: string): void {
    setPassword(text);
    setPasswordError(null);
    request.clearFailure();
  }

  function submitPassword(): void {
    const error = validateNewPassword(password);
    setPasswordError(error);
    if (error) return;
    void request.run('sendCode', async () => {
      await requestCode(apiClient, email);
      setSubmittedPassword(password);
    });
  }

  if (submittedPassword !== null) {
    return (
      <Sheet title="Check your e-mail" confirmDismiss={confirmDismiss}>
        <CodeForm
          email={email}
          password={submittedPassword}
          submitLabel="Save password"
          onVerified={onSaved}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      message="We’ll e-mail you a code to confirm that it’s you. Your other phones will be signed out."
      confirmDismiss={confirmDismiss}
      footer={
        <Button
          label="Continue"
          isLoading={request.pendingName !== null}
          onPress={submitPassword}
        />
      }
    >
      <PasswordField
        isNew
        autoFocus
        value={password}
        error={passwordError ?? getFieldError(request.failure, 'sendCode')}
        onChangeText={changePassword}
        onSubmitEditing={submitPassword}
      />
      <FailureBanner failure={request.failure} />
    </Sheet>
  );
}
