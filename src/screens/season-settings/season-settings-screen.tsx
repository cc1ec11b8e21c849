import type { ReactElement } from 'react';

import { MissingRecordScreen } from '@/components/missing-record-screen';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppState } from '@/store/app-context';
import { selectSeasonData } from '@/store/selectors';

import { SeasonSettingsForm } from './season-settings-form';

export function SeasonSettingsScreen({ route }: RootScreenProps<'SeasonSettings'>): ReactElement {
  const seasonData = useAppState((state) => selectSeasonData(state, route.params.seasonId));
  if (!seasonData) return <MissingRecordScreen recordName="season" />;
  return <SeasonSettingsForm seasonData={seasonData} />;
}
