import type { ReactElement } from 'react';

import { getDisruptionLabel } from '@/domain/labels';
import type { EventRecord } from '@/domain/models';

import { AppText } from './ui/app-text';

/** Shows `Cancelled` or `Postponed`, and nothing for an event that is on schedule. */
export function DisruptionLabel({ event }: { event: EventRecord }): ReactElement | null {
  const label = getDisruptionLabel(event);
  if (label === null) return null;
  return (
    <AppText variant="secondaryStrong" color={event.cancelled ? 'error' : 'warning'}>
      {label}
    </AppText>
  );
}
