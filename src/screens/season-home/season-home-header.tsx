import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ScreenHeader } from '@/components/screen-header';
import { IconButton } from '@/components/ui/icon-button';
import { type MenuItem, openMenu } from '@/components/ui/menu-sheet';
import { formatSeasonYear } from '@/domain/labels';
import type { SeasonData } from '@/domain/models';
import { formatCents } from '@/domain/money';
import { getSeasonTotals } from '@/domain/season-totals';
import { getDisplayedCost } from '@/domain/seasons/displayed-cost';

interface SeasonHomeHeaderProps {
  seasonData: SeasonData;
  /** While the summary card is scrolled away, the header shows its team and cost. */
  isSummaryCollapsed: boolean;
  isRefreshing: boolean;
  onSelect: () => void;
  onRefresh: () => void;
}

export function SeasonHomeHeader({
  seasonData,
  isSummaryCollapsed,
  isRefreshing,
  onSelect,
  onRefresh,
}: SeasonHomeHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { season, team, events } = seasonData;
  const params = { seasonId: season.id };
  const { cents, isAhead } = getDisplayedCost(getSeasonTotals(seasonData), season.netCostOn);
  const costText = `${formatCents(cents)}${isAhead ? ' ahead' : ''}`;
  const collapsedSubtitle = isSummaryCollapsed ? costText : undefined;

  const selectItem: MenuItem = { title: 'Select', icon: 'checkmark-circle', onPress: onSelect };
  const menuItems: MenuItem[] = [
    { title: 'Add game', icon: 'add', onPress: () => navigation.navigate('EventEditor', params) },
    ...(events.length > 0 ? [selectItem] : []),
    { title: 'Refresh schedule', icon: 'refresh', onPress: onRefresh },
    {
      title: 'Season Settings',
      icon: 'settings',
      onPress: () => navigation.navigate('SeasonSettings', params),
    },
  ];

  return (
    <ScreenHeader
      title={isSummaryCollapsed ? team.shortName : undefined}
      subtitle={isRefreshing ? 'Refreshing…' : collapsedSubtitle}
      actions={
        <>
          <IconButton
            icon="stats-chart-outline"
            label="Season analytics"
            onPress={() => navigation.navigate('SeasonAnalytics', params)}
          />
          <IconButton
            icon="share-outline"
            label="Share inventory"
            onPress={() => navigation.navigate('ShareInventory', params)}
          />
          <IconButton
            icon="ellipsis-horizontal"
            label="More"
            onPress={() => openMenu(`${team.shortName} ${formatSeasonYear(season)}`, menuItems)}
          />
        </>
      }
    />
  );
}
