import { formatCount } from '@/domain/labels';
import type { PendingActionKind } from '@/domain/seasons/pending-actions';

import type { IconName } from './ui/icon';

interface PendingActionKindText {
  icon: IconName;
  title: string;
  /** Follows the number of events, as in `2 games to wrap up`. */
  countSuffix: string;
}

export const PENDING_ACTION_TEXTS: Record<PendingActionKind, PendingActionKindText> = {
  attendance: { icon: 'help-circle', title: 'Did you go?', countSuffix: 'to wrap up' },
  disruptedSale: { icon: 'alert-circle', title: 'Sold, then called off', countSuffix: 'to review' },
  payout: { icon: 'cash', title: 'Were you paid?', countSuffix: 'awaiting payout' },
  faceValue: { icon: 'pricetag', title: 'What is the face value?', countSuffix: 'to price' },
  purchaseCost: { icon: 'receipt', title: 'What did you pay?', countSuffix: 'bought separately' },
};

export function formatPendingActionCount(kind: PendingActionKind, eventCount: number): string {
  return `${formatCount(eventCount, 'game')} ${PENDING_ACTION_TEXTS[kind].countSuffix}`;
}
