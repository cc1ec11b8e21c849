import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/chip';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { EventFilter } from '@/domain/seasons/event-list';

import type { EventListView } from './use-event-list-view';

const FILTER_OPTIONS: readonly { filter: EventFilter; label: string }[] = [
  { filter: 'purchasedOnly', label: 'Mine' },
  { filter: 'unsold', label: 'Unsold' },
  { filter: 'listed', label: 'Listed' },
  { filter: 'sold', label: 'Sold' },
  { filter: 'attended', label: 'Attended' },
];

export function EventListControls({ view }: { view: EventListView }): ReactElement {
  const { filters, eventsByPeriod } = view;
  const toggleFilter = (filter: EventFilter): void =>
    view.setFilters(
      filters.includes(filter) ? filters.filter((other) => other !== filter) : [...filters, filter],
    );

  return (
    <View className="gap-1.5 bg-background px-4 pb-1.5">
      <ChipGroup isScrollable>
        {FILTER_OPTIONS.map(({ filter, label }) => (
          <Chip
            key={filter}
            label={label}
            isSelected={filters.includes(filter)}
            onPress={() => toggleFilter(filter)}
          />
        ))}
      </ChipGroup>
      <SegmentedControl
        label="Games to show"
        options={[
          { value: 'upcoming', label: `Upcoming · ${eventsByPeriod.upcoming.length}` },
          { value: 'past', label: `Past · ${eventsByPeriod.past.length}` },
        ]}
        value={view.period}
        onChange={view.setPeriod}
      />
    </View>
  );
}
