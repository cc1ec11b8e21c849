import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { ScreenScrollView } from '@/components/screen-container';
import { SeasonPicker } from '@/components/season-picker';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { buildAnalytics } from '@/domain/analytics/build-analytics';
import type { SeasonData } from '@/domain/models';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsFirstRender } from '@/hooks/use-is-first-render';
import { useSaveChanges } from '@/hooks/use-save-changes';
import { useAppState } from '@/store/app-context';

import { CumulativeChart } from './charts/cumulative-chart';
import { ProfitChart } from './charts/profit-chart';
import { KeyFigures } from './key-figures';
import { StatusBreakdown } from './status-breakdown';
import { SummaryCard } from './summary-card';

const RANGE_OPTIONS = [
  { value: 'season', label: 'Season' },
  { value: 'allTime', label: 'All time' },
] as const;

type Range = (typeof RANGE_OPTIONS)[number]['value'];

function NoSalesCard({ seasonId }: { seasonId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card className="p-0">
      <EmptyState
        icon="stats-chart"
        title="Record a sale to see profit"
        message="Your charts start with the first ticket that you sell."
      >
        <Button
          label="See games"
          onPress={() => navigation.navigate('SeasonHome', { seasonId }, { pop: true })}
        />
      </EmptyState>
    </Card>
  );
}

interface AnalyticsContentProps {
  seasonData: SeasonData;
  onSeasonChange: (seasonId: string) => void;
}

export function AnalyticsContent({
  seasonData,
  onSeasonChange,
}: AnalyticsContentProps): ReactElement {
  const { season } = seasonData;
  const seasons = useAppState((state) => state.data.seasons);
  const saveChanges = useSaveChanges();
  const hasLargeText = useHasLargeText();
  const [range, setRange] = useState<Range>('season');
  const [isAllTimeNetCostOn, setIsAllTimeNetCostOn] = useState(true);
  const isFirstRender = useIsFirstRender();
  const isAllTime = range === 'allTime';
  const analytics = useMemo(
    () => buildAnalytics(isAllTime ? seasons : [seasonData]),
    [isAllTime, seasons, seasonData],
  );

  function selectSeason(seasonId: string): void {
    setRange('season');
    onSeasonChange(seasonId);
  }

  function saveNetCostOn(netCostOn: boolean): void {
    void saveChanges({ seasons: [{ before: season, after: { ...season, netCostOn } }] });
  }

  return (
    <ScreenScrollView>
      <View className="flex-row flex-wrap gap-2">
        <SeasonPicker
          isCompact
          isAllSeasons={isAllTime}
          seasonData={seasonData}
          onChange={selectSeason}
          className={hasLargeText ? 'w-full' : 'min-w-[176px] flex-1'}
        />
        <SegmentedControl
          label="Range"
          options={RANGE_OPTIONS}
          value={range}
          onChange={setRange}
          className="min-w-[140px] flex-1"
        />
      </View>
      <SummaryCard
        analytics={analytics}
        isNetCostOn={isAllTime ? isAllTimeNetCostOn : season.netCostOn}
        onNetCostChange={isAllTime ? setIsAllTimeNetCostOn : saveNetCostOn}
      />
      {analytics.soldEvents.length === 0 ? (
        <NoSalesCard seasonId={season.id} />
      ) : (
        // The key resets each chart's selection when the range or the season changes.
        <Fragment key={isAllTime ? range : season.id}>
          <CumulativeChart
            title={isAllTime ? 'Over all seasons' : 'Over the season'}
            points={analytics.points}
          />
          <ProfitChart soldEvents={analytics.soldEvents} />
        </Fragment>
      )}
      {!isFirstRender && <KeyFigures analytics={analytics} />}
      {!isFirstRender && <StatusBreakdown ticketCounts={analytics.totals.ticketCounts} />}
    </ScreenScrollView>
  );
}
