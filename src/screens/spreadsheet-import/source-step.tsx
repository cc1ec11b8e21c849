import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { ScreenContainer, ScreenScrollView } from '@/components/screen-container';
import { ScreenHeader } from '@/components/screen-header';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { readTable, readTableFile, type Table } from '@/domain/spreadsheet/read-table';
import { useAsyncAction } from '@/hooks/use-async-action';
import { usePlatformAdapters } from '@/store/app-context';

import { ExampleTable } from './example-table';

export interface ImportSource {
  name: string;
  table: Table;
}

interface SourceStepProps {
  pastedText: string;
  onChangeText: (text: string) => void;
  onRead: (source: ImportSource) => void;
}

export function SourceStep({ pastedText, onChangeText, onRead }: SourceStepProps): ReactElement {
  const { filePicker } = usePlatformAdapters();
  const [fileError, setFileError] = useState<{ fileName: string; message: string } | null>(null);
  const [pasteError, setPasteError] = useState<string | null>(null);
  const hasPastedText = pastedText.trim() !== '';

  const pickFile = useAsyncAction(async () => {
    const file = await filePicker.pickFile();
    if (!file) return;
    const result = await readTableFile(file);
    if (result.isValid) onRead({ name: file.name, table: result.value });
    else setFileError({ fileName: file.name, message: result.message });
  });

  function readPastedText(): void {
    Keyboard.dismiss();
    const result = readTable(pastedText);
    if (result.isValid) onRead({ name: 'Pasted cells', table: result.value });
    else setPasteError(result.message);
  }

  return (
    <ScreenContainer
      header={<ScreenHeader title="Import spreadsheet" />}
      footer={
        <>
          <Button
            label="Choose a file"
            icon={hasPastedText ? undefined : 'document-text-outline'}
            variant={hasPastedText ? 'secondary' : 'primary'}
            className="flex-1"
            isLoading={pickFile.isPending}
            onPress={pickFile.run}
          />
          {hasPastedText && <Button label="Preview" className="flex-1" onPress={readPastedText} />}
        </>
      }
    >
      <ScreenScrollView>
        {fileError ? (
          <Banner
            tone="error"
            icon="alert-circle"
            title={`Can’t read ${fileError.fileName}`}
            message={fileError.message}
          />
        ) : (
          <ExampleTable />
        )}
        <View className="gap-1.5 py-2">
          <AppText role="heading" variant="heading">
            Bring in your season so far
          </AppText>
          <AppText color="muted">
            Choose a CSV or TSV file with a row for each game or sale. Your own column names are
            fine, and you’ll see a preview first.
          </AppText>
        </View>
        <TextField
          label="Or paste cells"
          placeholder="Copy from Excel or Google Sheets"
          hint="Include the row of column names."
          error={pasteError}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          value={pastedText}
          onChangeText={(text) => {
            setPasteError(null);
            onChangeText(text);
          }}
        />
      </ScreenScrollView>
    </ScreenContainer>
  );
}
