import { type ReactElement, useState } from 'react';

import { MissingRecordScreen } from '@/components/missing-record-screen';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppState } from '@/store/app-context';
import { selectSeasonData } from '@/store/selectors';

import { ReviewStep } from './review-step';
import { type ImportSource, SourceStep } from './source-step';

export function SpreadsheetImportScreen({
  route,
  navigation,
}: RootScreenProps<'SpreadsheetImport'>): ReactElement {
  const { seasonId } = route.params;
  const seasonData = useAppState((state) => selectSeasonData(state, seasonId));
  const [pastedText, setPastedText] = useState('');
  const [source, setSource] = useState<ImportSource | null>(null);
  const disableGuard = useDiscardGuard(
    seasonData !== undefined && (source !== null || pastedText.trim() !== ''),
  );

  if (!seasonData) return <MissingRecordScreen recordName="season" />;
  if (!source) {
    return <SourceStep pastedText={pastedText} onChangeText={setPastedText} onRead={setSource} />;
  }
  return (
    <ReviewStep
      source={source}
      seasonData={seasonData}
      onBack={() => setSource(null)}
      onFinish={() => {
        disableGuard();
        navigation.popTo('SeasonHome', { seasonId });
      }}
    />
  );
}
