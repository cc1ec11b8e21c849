import { useState } from 'react';

import {
  type AuthRequest,
  getFieldError,
  useAuthRequest,
} from '@/components/auth/use-auth-request';
import { validateEmail } from '@/domain/credentials';
import { requestCode } from '@/lib/api/auth';
import { useApiClient } from '@/store/app-context';

/** What every step that asks for the e-mail address receives. */
export interface CredentialsFormProps {
  email: string;
  onEmailChange: (email: string) => void;
  /** `password` is the one to set once the code is verified. */
  onCodeSent: (email: string, password?: string) => void;
}

interface FieldProps {
  value: string;
  error: string | null;
  onChangeText: (text: string) => void;
}

interface CredentialsForm {
  emailField: FieldProps;
  passwordField: FieldProps;
  request: AuthRequest<'sendCode' | 'signIn'>;
  /** Shows the address's error and `passwordError`, and returns whether both are null. */
  validateFields: (passwordError?: string | null) => boolean;
  sendCode: (password?: string) => void;
}

export function useCredentialsForm({
  email,
  onEmailChange,
  onCodeSent,
}: CredentialsFormProps): CredentialsForm {
  const apiClient = useApiClient();
  const request = useAuthRequest<'sendCode' | 'signIn'>();
  const [password, setPassword] = useState('');
  const [emailError, setEmailError] = useState<string | null>(null);
  const [passwordError, setPasswordError] = useState<string | null>(null);

  return {
    request,
    emailField: {
      value: email,
      error: emailError ?? getFieldError(request.failure, 'sendCode'),
      onChangeText(text) {
        onEmailChange(text);
        setEmailError(null);
        request.clearFailure();
      },
    },
    passwordField: {
      value: password,
      error: passwordError ?? getFieldError(request.failure, 'signIn'),
      onChangeText(text) {
        setPassword(text);
        setPasswordError(null);
        request.clearFailure();
      },
    },
    validateFields(nextPasswordError = null) {
      const nextEmailError = validateEmail(email);
      setEmailError(nextEmailError);
      setPasswordError(nextPasswordError);
      return nextEmailError === null && nextPasswordError === null;
    },
    sendCode(newPassword) {
      void request.run('sendCode', async () => {
        await requestCode(apiClient, email.trim());
        onCodeSent(email.trim(), newPassword);
      });
    },
  };
}
