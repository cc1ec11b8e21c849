import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { CODE_LENGTH, normalizeCode, validateCode } from '@/domain/credentials';
import { useAnnouncement } from '@/hooks/use-announcement';
import { requestCode } from '@/lib/api/auth';
import { fontFamilies } from '@/lib/theme';
import { useApiClient, useAppActions } from '@/store/app-context';

import { FailureBanner } from './failure-banner';
import { getFieldError, useAuthRequest } from './use-auth-request';

const styles = StyleSheet.create({
  code: {
    minHeight: 58,
    fontFamily: fontFamilies.strong,
    fontSize: 26,
    letterSpacing: 8,
    textAlign: 'center',
  },
});

interface CodeFormProps {
  email: string;
  /** Becomes the account's password once the code is accepted. */
  password?: string;
  submitLabel: string;
  onVerified?: () => void;
}

/** Verifies the code that was e-mailed to `email`, as soon as its last digit is entered. */
export function CodeForm({
  email,
  password,
  submitLabel,
  onVerified,
}: CodeFormProps): ReactElement {
  const apiClient = useApiClient();
  const { signInWithCode } = useAppActions();
  const request = useAuthRequest<'verify' | 'resend'>();
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<string | null>(null);
  const [isResent, setIsResent] = useState(false);

  useAnnouncement(isResent ? 'We sent another code.' : null);

  function submitCode(submittedCode: string): void {
    const error = validateCode(submittedCode);
    setCodeError(error);
    if (error) return;
    void request.run('verify', async () => {
      await signInWithCode({ email, code: submittedCode, password });
      onVerified?.();
    });
  }

  function changeCode(text: string): void {
    const nextCode = normalizeCode(text);
    if (nextCode === code) return;
    setCode(nextCode);
    setCodeError(null);
    request.clearFailure();
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  function resendCode(): void {
    setIsResent(false);
    void request.run('resend', async () => {
      await requestCode(apiClient, email);
      setCode('');
      setIsResent(true);
    });
  }

  return (
    <View className="gap-3">
      <AppText color="muted">
        We sent {isResent ? 'another' : 'a'} {CODE_LENGTH}-digit code to{' '}
        <AppText variant="bodyStrong">{email}</AppText>. It works for 10 minutes.
      </AppText>
      <TextField
        label="Code"
        value={code}
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(code)}
        error={codeError ?? getFieldError(request.failure, 'verify')}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        maxFontSizeMultiplier={1.4}
        style={styles.code}
      />
      <FailureBanner failure={request.failure} />
      <Button
        label={submitLabel}
        isLoading={request.pendingName === 'verify'}
        onPress={() => submitCode(code)}
      />
      <Button
        label="Send a new code"
        variant="link"
        isLoading={request.pendingName === 'resend'}
        onPress={resendCode}
      />
    </View>
  );
}
