import { type ReactElement, useMemo } from 'react';

import { TeamLogo } from '@/components/team-logo';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { TextField } from '@/components/ui/text-field';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import type { Team } from '@/domain/models';
import { findTeamByName, searchTeams } from '@/domain/schedule/team-search';
import type { FieldBinding } from '@/hooks/use-form-submit';
import { useLeagueTeams } from '@/hooks/use-league-teams';
import { useAppState } from '@/store/app-context';

const MAX_SUGGESTION_COUNT = 4;

/** Returns the league's other teams; until they load, or offline, those that the account knows. */
export function useOpponentTeams({ id, league }: Team): readonly Team[] {
  const { teams } = useLeagueTeams(league);
  const teamsById = useAppState((state) => state.data.teamsById);
  return useMemo(
    () =>
      (teams ?? Object.values(teamsById)).filter(
        (team) => team.league === league && team.id !== id,
      ),
    [teams, teamsById, id, league],
  );
}

interface OpponentFieldProps extends FieldBinding {
  teams: readonly Team[];
  value: string;
  onChangeText: (text: string) => void;
  autoFocus: boolean;
}

/** A free-text name, with suggestions from `teams`. */
export function OpponentField({
  teams,
  value,
  onChangeText,
  ...fieldProps
}: OpponentFieldProps): ReactElement {
  const namedTeam = findTeamByName(teams, value);
  const isSuggesting = value.trim() !== '' && namedTeam?.name !== value;
  const suggestions = isSuggesting ? searchTeams(teams, value).slice(0, MAX_SUGGESTION_COUNT) : [];
  return (
    <>
      <TextField
        label="Opponent"
        value={value}
        onChangeText={onChangeText}
        trailing={namedTeam && <TeamLogo team={namedTeam} size={28} />}
        maxLength={MAX_TEXT_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
        {...fieldProps}
      />
      {suggestions.length > 0 && (
        <ChipGroup isScrollable>
          {suggestions.map((team) => (
            <Chip
              key={team.id}
              role="button"
              label={team.name}
              onPress={() => onChangeText(team.name)}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}
