import { memo, type ReactElement, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';

import { ScreenScrollView } from '@/components/screen-container';
import { TeamLogo } from '@/components/team-logo';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SkeletonList } from '@/components/ui/skeleton';
import { TextField } from '@/components/ui/text-field';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import type { Team } from '@/domain/models';
import { searchTeams } from '@/domain/schedule/team-search';
import type { LeagueTeams } from '@/hooks/use-league-teams';
import { getErrorMessage } from '@/lib/api/api-error';
import { useAppState } from '@/store/app-context';

import { StepHeading, WizardStep } from './wizard-step';

type SelectTeam = (team: Team) => void;

const TeamRow = memo(function TeamRow({
  team,
  onSelect,
}: {
  team: Team;
  onSelect: SelectTeam;
}): ReactElement {
  return (
    <ListRow
      title={team.name}
      leading={<TeamLogo team={team} size={36} />}
      onPress={() => onSelect(team)}
    />
  );
});

function TeamListPlaceholder({ error, retry }: LeagueTeams): ReactElement {
  const isOnline = useAppState((state) => state.isOnline);
  return (
    <ScreenScrollView>
      {error === undefined ? (
        <SkeletonList />
      ) : (
        <EmptyState
          icon="cloud-offline"
          tone="warning"
          title={isOnline ? 'Can’t load the teams' : 'Connect to import schedule'}
          message={isOnline ? getErrorMessage(error) : 'Adding a season needs a connection.'}
        >
          <Button label="Retry" onPress={retry} />
        </EmptyState>
      )}
    </ScreenScrollView>
  );
}

interface TeamStepProps {
  leagueTeams: LeagueTeams;
  onSelect: SelectTeam;
}

export function TeamStep({ leagueTeams, onSelect }: TeamStepProps): ReactElement {
  const [query, setQuery] = useState('');
  const { teams } = leagueTeams;
  const matches = useMemo(() => teams && searchTeams(teams, query), [teams, query]);

  return (
    <WizardStep stepNumber={2}>
      <View className="gap-3 px-4 pb-2">
        <StepHeading title="Which team?" />
        <TextField
          label="Search teams"
          isLabelHidden
          placeholder="City, school or team name"
          leading={<Icon name="search" size={18} color="muted" />}
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_TEXT_LENGTH}
          autoCorrect={false}
          autoComplete="off"
          clearButtonMode="while-editing"
          returnKeyType="search"
          autoFocus
        />
      </View>
      {matches ? (
        <FlatList
          data={matches}
          keyExtractor={(team) => team.id}
          renderItem={({ item }) => <TeamRow team={item} onSelect={onSelect} />}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <EmptyState
              icon="search"
              title="No team found"
              message="Check the spelling, or go back and pick another league."
            />
          }
          initialNumToRender={12}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          automaticallyAdjustKeyboardInsets
        />
      ) : (
        <TeamListPlaceholder {...leagueTeams} />
      )}
    </WizardStep>
  );
}
