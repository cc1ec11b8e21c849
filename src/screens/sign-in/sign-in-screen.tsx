import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AffiliationNotice } from '@/components/affiliation-notice';
import { CodeForm } from '@/components/auth/code-form';
import { ScreenScrollView } from '@/components/screen-container';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useAppState } from '@/store/app-context';

import { EmailForm } from './email-form';
import { NewPasswordForm } from './new-password-form';
import { PasswordForm } from './password-form';
import { SignInHero } from './sign-in-hero';

type Step =
  | { name: 'email' | 'password' | 'signUp' | 'resetPassword' }
  | { name: 'code'; email: string; password?: string };

const FIRST_STEP: Step = { name: 'email' };

const STEP_TITLES: Record<Step['name'], string> = {
  email: 'Sign in or create an account',
  password: 'Sign in with a password',
  signUp: 'Create an account',
  resetPassword: 'Reset your password',
  code: 'Check your e-mail',
};

const styles = StyleSheet.create({ scrollContent: { gap: 0, paddingHorizontal: 0 } });

export function SignInScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasSessionExpired = useAppState((state) => state.hasSessionExpired);
  const [email, setEmail] = useState('');
  const [openedSteps, setOpenedSteps] = useState<Step[]>([]);
  const step = openedSteps.at(-1) ?? FIRST_STEP;
  const isFirstStep = openedSteps.length === 0;

  const openStep = (nextStep: Step): void => setOpenedSteps([...openedSteps, nextStep]);
  const closeStep = (): void => setOpenedSteps(openedSteps.slice(0, -1));
  useAndroidBack(isFocused && !isFirstStep, closeStep);

  const formProps = {
    email,
    onEmailChange: setEmail,
    onCodeSent: (sentEmail: string, password?: string) =>
      openStep({ name: 'code', email: sentEmail, password }),
  };

  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: insets.bottom }}>
      {isFocused && <StatusBar style="light" />}
      <View className="bg-brandNavy" style={{ height: insets.top }} />
      <ScreenScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <SignInHero onBack={isFirstStep ? undefined : closeStep} />
        <View className="grow gap-3.5 p-6">
          <AppText role="heading" variant="heading">
            {STEP_TITLES[step.name]}
          </AppText>
          {isFirstStep && hasSessionExpired && (
            <Banner
              tone="info"
              icon="information-circle"
              title="You were signed out"
              message="Sign in again to send any changes that were waiting."
            />
          )}
          {step.name === 'email' && (
            <EmailForm {...formProps} onUsePassword={() => openStep({ name: 'password' })} />
          )}
          {step.name === 'password' && (
            <PasswordForm
              {...formProps}
              onResetPassword={() => openStep({ name: 'resetPassword' })}
              onSignUp={() => openStep({ name: 'signUp' })}
            />
          )}
          {(step.name === 'signUp' || step.name === 'resetPassword') && (
            <NewPasswordForm {...formProps} />
          )}
          {step.name === 'code' && (
            <CodeForm email={step.email} password={step.password} submitLabel="Sign in" />
          )}
        </View>
        <View className="px-4">
          <AffiliationNotice />
        </View>
      </ScreenScrollView>
    </View>
  );
}
