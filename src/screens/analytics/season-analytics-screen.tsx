import type { ReactElement } from 'react';

import { AccountDataGate } from '@/components/account-data-gate';
import { MissingRecordScreen } from '@/components/missing-record-screen';
import { ScreenContainer } from '@/components/screen-container';
import { ScreenHeader } from '@/components/screen-header';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppState } from '@/store/app-context';
import { selectSeasonData } from '@/store/selectors';

import { AnalyticsContent } from './analytics-content';

export function SeasonAnalyticsScreen({
  route,
  navigation,
}: RootScreenProps<'SeasonAnalytics'>): ReactElement {
  const seasonData = useAppState((state) => selectSeasonData(state, route.params.seasonId));
  const isDataReady = useAppState((state) => state.dataStatus === 'ready');
  if (isDataReady && !seasonData) return <MissingRecordScreen recordName="season" />;

  return (
    <ScreenContainer header={<ScreenHeader title="Analytics" />}>
      <AccountDataGate>
        {seasonData && (
          <AnalyticsContent
            seasonData={seasonData}
            onSeasonChange={(seasonId) => navigation.setParams({ seasonId })}
          />
        )}
      </AccountDataGate>
    </ScreenContainer>
  );
}
