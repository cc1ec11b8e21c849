import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { AccountDataGate } from '@/components/account-data-gate';
import { ScreenContainer, ScreenScrollView } from '@/components/screen-container';
import { TabHeader } from '@/components/screen-header';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { sortSeasonsByProximity } from '@/domain/seasons/season-order';
import { useAppState } from '@/store/app-context';

import { AnalyticsContent } from './analytics-content';

function NoSeasons(): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenScrollView>
      <EmptyState
        icon="stats-chart"
        title="Record a sale to see profit"
        message="Add a season first. Its costs, sales and profit are charted here."
      >
        <Button label="Add Season" icon="add" onPress={() => navigation.navigate('AddSeason')} />
      </EmptyState>
    </ScreenScrollView>
  );
}

export function AnalyticsScreen(): ReactElement {
  const seasons = useAppState((state) => state.data.seasons);
  const [seasonId, setSeasonId] = useState<string | null>(null);
  const [openedAt] = useState(() => new Date());
  const seasonData =
    seasons.find(({ season }) => season.id === seasonId) ??
    sortSeasonsByProximity(seasons, openedAt)[0];

  return (
    <ScreenContainer header={<TabHeader title="Analytics" />}>
      <AccountDataGate>
        {seasonData ? (
          <AnalyticsContent seasonData={seasonData} onSeasonChange={setSeasonId} />
        ) : (
          <NoSeasons />
        )}
      </AccountDataGate>
    </ScreenContainer>
  );
}
