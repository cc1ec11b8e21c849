import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { mergeClassNames } from '@/lib/class-names';

import { AppText } from './app-text';

export interface FormFieldProps {
  label: string;
  /** Hides the visible label, where the layout already names the field. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Shown in place of `hint`. */
  error?: string | null;
  className?: string;
}

/** A label above a control, and its hint or error below. */
export function FormField({
  label,
  isLabelHidden = false,
  hint,
  error,
  className,
  children,
}: FormFieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View className={mergeClassNames('gap-1.5', className)}>
      {!isLabelHidden && <AppText variant="secondaryStrong">{label}</AppText>}
      {children}
      {error ? (
        <AppText role="alert" variant="secondary" color="error">
          {error}
        </AppText>
      ) : null}
      {!error && hint ? (
        <AppText variant="secondary" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
