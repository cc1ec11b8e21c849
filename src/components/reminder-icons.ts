import type { ReminderKind } from '@/domain/reminders/reminder-model';

import type { IconName } from './ui/icon';
import type { Tone } from './ui/tones';

export const REMINDER_ICONS: Record<ReminderKind, { icon: IconName; tone: Tone }> = {
  game: { icon: 'alarm', tone: 'primary' },
  unsold: { icon: 'pricetag', tone: 'warning' },
  unpriced: { icon: 'receipt', tone: 'info' },
};
