import { type ReactElement, useMemo } from 'react';
import { FlatList, View } from 'react-native';

import { SectionHeader } from '@/components/ui/section-header';
import { findNextEvent } from '@/domain/seasons/next-event';
import { listPendingActionGroups } from '@/domain/seasons/pending-actions';
import { sortSeasonsByProximity } from '@/domain/seasons/season-order';
import { formatSeasonSubtitle } from '@/domain/seasons/season-summary';
import { useNow } from '@/hooks/use-now';
import { useAppState } from '@/store/app-context';

import { NextEventCard } from './next-event-card';
import { PendingActionsCard } from './pending-actions-card';
import { SeasonCard } from './season-card';

const INITIAL_CARD_COUNT = 6;

function SeasonListHeader(): ReactElement {
  const seasons = useAppState((state) => state.data.seasons);
  const now = useNow();
  const nextEvent = useMemo(() => findNextEvent(seasons, now), [seasons, now]);
  const groups = useMemo(() => listPendingActionGroups(seasons, now), [seasons, now]);

  return (
    <View className="gap-3">
      {nextEvent && <NextEventCard nextEvent={nextEvent} now={now} />}
      <PendingActionsCard groups={groups} />
      <SectionHeader title="Your seasons" />
    </View>
  );
}

export function SeasonList(): ReactElement {
  const seasons = useAppState((state) => state.data.seasons);
  const now = useNow();
  const sortedSeasons = useMemo(() => sortSeasonsByProximity(seasons, now), [seasons, now]);
  return (
    <FlatList
      data={sortedSeasons}
      keyExtractor={({ season }) => season.id}
      initialNumToRender={INITIAL_CARD_COUNT}
      contentContainerClassName="px-4 pb-6"
      ListHeaderComponent={SeasonListHeader}
      renderItem={({ item }) => (
        <SeasonCard seasonData={item} subtitle={formatSeasonSubtitle(item.season, seasons)} />
      )}
    />
  );
}
