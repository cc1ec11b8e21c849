import type { ReactElement } from 'react';

import { ScreenScrollView } from '@/components/screen-container';
import { RowGroup } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import type { League } from '@/domain/models';

import { StepHeading, WizardStep } from './wizard-step';

interface LeagueOption {
  league: League;
  title: string;
  icon: IconName;
}

const PRO_LEAGUES: LeagueOption[] = [
  { league: 'MLB', title: 'Pro baseball', icon: 'baseball' },
  { league: 'NBA', title: 'Pro basketball', icon: 'basketball' },
  { league: 'NFL', title: 'Pro football', icon: 'american-football' },
  { league: 'NHL', title: 'Pro hockey', icon: 'snow' },
];

const COLLEGE_LEAGUES: LeagueOption[] = [
  { league: 'NCAAB', title: 'College basketball', icon: 'basketball' },
  { league: 'NCAAF', title: 'College football', icon: 'american-football' },
];

export function LeagueStep({ onSelect }: { onSelect: (league: League) => void }): ReactElement {
  const renderRow = ({ league, title, icon }: LeagueOption): ReactElement => (
    <ListRow
      key={league}
      title={title}
      subtitle={league}
      icon={icon}
      onPress={() => onSelect(league)}
    />
  );
  return (
    <WizardStep stepNumber={1}>
      <ScreenScrollView>
        <StepHeading title="Which league?" />
        <SectionHeader title="Pro" isSubtle />
        <RowGroup>{PRO_LEAGUES.map(renderRow)}</RowGroup>
        <SectionHeader title="College" isSubtle />
        <RowGroup>{COLLEGE_LEAGUES.map(renderRow)}</RowGroup>
      </ScreenScrollView>
    </WizardStep>
  );
}
