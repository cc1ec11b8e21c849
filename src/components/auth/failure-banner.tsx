import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';

import type { AuthFailure } from './use-auth-request';

/** Shows a failure that belongs to no field. */
export function FailureBanner({ failure }: { failure: AuthFailure | null }): ReactElement | null {
  if (!failure || failure.isInvalidInput) return null;
  const { message, retry } = failure;
  const [firstSentence, ...otherSentences] = message.split('. ');
  return (
    <Banner
      tone="error"
      icon="alert-circle"
      title={firstSentence ?? message}
      message={otherSentences.join('. ')}
      action={retry && { label: 'Retry', onPress: retry }}
    />
  );
}
