import type { ReactElement } from 'react';
import { View } from 'react-native';

import { STATUS_TONES, StatusPill } from '@/components/status-pill';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { sumBy } from '@/domain/collections';
import { formatCount, STATUS_LABELS } from '@/domain/labels';
import type { DisplayStatus } from '@/domain/ticket-status';

import { CardTitle } from './card-title';

const STATUS_ORDER: readonly DisplayStatus[] = [
  'sold',
  'listed',
  'attended',
  'attendancePlanned',
  'given',
  'unused',
  'held',
];

export function StatusBreakdown({
  ticketCounts,
}: {
  ticketCounts: Record<DisplayStatus, number>;
}): ReactElement | null {
  const statuses = STATUS_ORDER.filter((status) => ticketCounts[status] > 0);
  const ticketCount = sumBy(statuses, (status) => ticketCounts[status]);
  if (ticketCount === 0) return null;

  return (
    <Card className="gap-2.5">
      <CardTitle title="Tickets by status" detail={formatCount(ticketCount, 'ticket')} />
      {statuses.map((status) => (
        <View
          key={status}
          accessible
          role="group"
          aria-label={`${STATUS_LABELS[status]}: ${formatCount(ticketCounts[status], 'ticket')}`}
          className="flex-row items-center gap-2"
        >
          <View className="min-w-[76px] items-start">
            <StatusPill status={status} />
          </View>
          <View className="flex-1">
            <ProgressBar
              segments={[
                { color: STATUS_TONES[status], fraction: ticketCounts[status] / ticketCount },
              ]}
            />
          </View>
          <AppText variant="secondaryStrong" isTabular className="min-w-11 text-right">
            {ticketCounts[status].toLocaleString('en-US')}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
