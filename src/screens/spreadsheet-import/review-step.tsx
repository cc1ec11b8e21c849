import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ScreenContainer } from '@/components/screen-container';
import { ScreenHeader } from '@/components/screen-header';
import { Button } from '@/components/ui/button';
import { confirmDiscard } from '@/components/ui/confirm-sheet';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { formatCount } from '@/domain/labels';
import type { SeasonData } from '@/domain/models';
import { hasEventKeyColumn } from '@/domain/spreadsheet/import-fields';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useSaveChanges } from '@/hooks/use-save-changes';

import { ColumnList } from './column-list';
import { GameNumbering } from './game-numbering';
import { ImportQuestions } from './import-questions';
import { ImportSummary } from './import-summary';
import { OtherLocations } from './other-locations';
import { OutcomeBanner } from './outcome-banner';
import { PreviewList } from './preview-list';
import type { ImportSource } from './source-step';
import { useImportPreview } from './use-import-preview';

interface ReviewStepProps {
  source: ImportSource;
  seasonData: SeasonData;
  onBack: () => void;
  onFinish: () => void;
}

export function ReviewStep({
  source,
  seasonData,
  onBack,
  onFinish,
}: ReviewStepProps): ReactElement {
  const saveChanges = useSaveChanges();
  const editor = useImportPreview(source.table, seasonData);
  const { options, preview } = editor;
  const [initialOptions] = useState(options);
  const canMatchEvents = hasEventKeyColumn(options.columns);
  const [tab, setTab] = useState<'preview' | 'columns'>(canMatchEvents ? 'preview' : 'columns');

  const { changedTicketCount } = preview.totals;
  const ticketCountText = formatCount(changedTicketCount, 'ticket');
  const matchedColumnCount = options.columns.filter(({ field }) => field !== null).length;

  const importChanges = useAsyncAction(async () => {
    if (await saveChanges(preview.changeSet, `Imported ${ticketCountText}`)) onFinish();
  });

  async function goBack(): Promise<void> {
    if (options === initialOptions || (await confirmDiscard())) onBack();
  }
  useAndroidBack(useIsFocused(), goBack);

  return (
    <ScreenContainer
      header={<ScreenHeader title="Review import" onBack={goBack} />}
      footer={
        tab === 'columns' ? (
          <Button
            label="See preview"
            className="flex-1"
            isDisabled={!canMatchEvents}
            onPress={() => setTab('preview')}
          />
        ) : (
          <Button
            label={changedTicketCount > 0 ? `Import ${ticketCountText}` : 'Nothing to import'}
            className="flex-1"
            isDisabled={changedTicketCount === 0}
            isLoading={importChanges.isPending}
            onPress={importChanges.run}
          />
        )
      }
    >
      <SegmentedControl
        label="View"
        className="mx-4 mb-3"
        options={[
          { value: 'preview', label: 'Preview' },
          {
            value: 'columns',
            label: `Columns · ${matchedColumnCount} of ${options.columns.length}`,
          },
        ]}
        value={tab}
        onChange={setTab}
      />
      {tab === 'columns' ? (
        <ColumnList table={source.table} editor={editor} />
      ) : (
        <PreviewList editor={editor}>
          <ImportQuestions editor={editor} />
          <ImportSummary
            sourceName={source.name}
            seasonData={seasonData}
            editor={editor}
            onShowColumns={() => setTab('columns')}
          />
          <OutcomeBanner preview={preview} />
          <GameNumbering events={seasonData.events} editor={editor} />
          <OtherLocations editor={editor} />
        </PreviewList>
      )}
    </ScreenContainer>
  );
}
