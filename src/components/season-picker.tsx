import type { ReactElement } from 'react';

import { formatSeasonYear, formatSeatLocation } from '@/domain/labels';
import type { SeasonData } from '@/domain/models';
import { mergeClassNames } from '@/lib/class-names';
import { useAppState } from '@/store/app-context';

import { TeamLogo } from './team-logo';
import { AppText } from './ui/app-text';
import { openChoiceSheet } from './ui/choice-sheet';
import { Icon } from './ui/icon';
import { Touchable } from './ui/touchable';

interface SeasonPickerProps {
  seasonData: SeasonData;
  onChange: (seasonId: string) => void;
  /** Shows the team's short name, to share a row with another control. */
  isCompact?: boolean;
  /** Shows that the screen covers every season, and marks none as selected. */
  isAllSeasons?: boolean;
  className?: string;
}

export function SeasonPicker({
  seasonData: { season, team },
  onChange,
  isCompact = false,
  isAllSeasons = false,
  className,
}: SeasonPickerProps): ReactElement {
  const seasons = useAppState((state) => state.data.seasons);
  const seasonTitle = isCompact
    ? `${team.shortName} ${formatSeasonYear(season)}`
    : `${team.name} · ${formatSeasonYear(season)}`;
  const title = isAllSeasons ? 'All seasons' : seasonTitle;

  const chooseSeason = async (): Promise<void> => {
    const choices = seasons.map((option) => ({
      value: option.season.id,
      title: option.team.name,
      subtitle: `${formatSeasonYear(option.season)} · ${formatSeatLocation(option.season)}`,
      leading: <TeamLogo team={option.team} size={38} />,
    }));
    const seasonId = await openChoiceSheet(
      'Choose a season',
      choices,
      isAllSeasons ? null : season.id,
    );
    if (seasonId !== undefined) onChange(seasonId);
  };

  return (
    <Touchable
      label={`Season: ${title}`}
      onPress={chooseSeason}
      className={mergeClassNames(
        'flex-row items-center border border-border bg-surface',
        isCompact
          ? 'min-h-[46px] gap-1.5 rounded-input px-2.5'
          : 'min-h-[54px] gap-3 rounded-card px-3.5',
        className,
      )}
    >
      {isAllSeasons ? (
        <Icon name="albums" color="muted" />
      ) : (
        <TeamLogo team={team} size={isCompact ? 22 : 30} />
      )}
      <AppText
        variant={isCompact ? 'secondaryStrong' : 'bodyStrong'}
        numberOfLines={1}
        className="flex-1"
      >
        {title}
      </AppText>
      <Icon name="chevron-down" size={16} color="muted" />
    </Touchable>
  );
}
