import type { ReactElement } from 'react';

import { STATUS_LABELS } from '@/domain/labels';
import type { DisplayStatus } from '@/domain/ticket-status';

import { Pill } from './ui/pill';
import type { Tone } from './ui/tones';

export const STATUS_TONES: Record<DisplayStatus, Tone> = {
  held: 'muted',
  listed: 'info',
  sold: 'success',
  given: 'statusGiven',
  unused: 'warning',
  attendancePlanned: 'statusAttended',
  attended: 'statusAttended',
};

interface StatusPillProps {
  status: DisplayStatus;
  /** Follows the status, as in `Sold $245`. */
  detail?: string;
  className?: string;
}

export function StatusPill({ status, detail, className }: StatusPillProps): ReactElement {
  const label = detail ? `${STATUS_LABELS[status]} ${detail}` : STATUS_LABELS[status];
  return <Pill label={label} tone={STATUS_TONES[status]} className={className} />;
}
