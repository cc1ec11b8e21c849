import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';

import { GroupedRow } from '@/components/grouped-row';
import { Banner } from '@/components/ui/banner';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { formatCount } from '@/domain/labels';
import type { ImportPreview } from '@/domain/spreadsheet/preview-model';
import { PREVIEW_FILTERS, type PreviewFilter } from '@/domain/spreadsheet/row-summary';

import { PlacedRowItem } from './placed-row-item';
import { UnplacedRowItem } from './unplaced-row-item';
import type { ImportEditor } from './use-import-preview';

const FILTER_LABELS: Record<PreviewFilter, string> = {
  all: 'All rows',
  flagged: 'Flagged',
  unplaced: 'Not placed',
  overwrites: 'Overwrites',
};
const FILTERS = Object.keys(FILTER_LABELS) as PreviewFilter[];

/** Says what the import leaves out or replaces, since those rows may be far down the list. */
function OutcomeBanner({ preview: { rows, totals } }: { preview: ImportPreview }): ReactElement {
  if (rows.length === 0) {
    const message = 'Every row is a total or is for another section.';
    return (
      <Banner tone="warning" icon="alert-circle" title="No rows to import" message={message} />
    );
  }
  const excludedCount = rows.filter((row) => row.kind === 'unplaced' || !row.isIncluded).length;
  const overwriteCount = rows.filter(PREVIEW_FILTERS.overwrites).length;
  const problems = [
    excludedCount > 0 && `${formatCount(excludedCount, 'row')} will be left out`,
    overwriteCount > 0 && `${formatCount(overwriteCount, 'row')} will replace what you’ve recorded`,
  ].flatMap((problem) => problem || []);

  const [title, message] = problems;
  if (title) return <Banner tone="warning" icon="alert-circle" title={title} message={message} />;
  return totals.changedTicketCount === 0 ? (
    <Banner tone="info" icon="checkmark-circle" title="Your season already matches these rows" />
  ) : (
    <Banner tone="success" icon="checkmark-circle" title="Every row has its game" />
  );
}

interface PreviewListProps {
  editor: ImportEditor;
  /** Shown above the rows. */
  children: ReactNode;
}

export function PreviewList({ editor, children }: PreviewListProps): ReactElement {
  const { preview, updateOptions } = editor;
  const [selectedFilter, setSelectedFilter] = useState<PreviewFilter>('all');
  const filteredLists = FILTERS.map((filter) => ({
    filter,
    rows: preview.rows.filter(PREVIEW_FILTERS[filter]),
  })).filter(({ rows }) => rows.length > 0);
  const visibleList =
    filteredLists.find(({ filter }) => filter === selectedFilter) ?? filteredLists[0];
  const visibleRows = visibleList?.rows ?? [];

  const header = (
    <View className="gap-3 px-4 pb-2">
      {children}
      <OutcomeBanner preview={preview} />
      <ChipGroup>
        {filteredLists.map(({ filter, rows }) => (
          <Chip
            key={filter}
            role="radio"
            label={`${FILTER_LABELS[filter]} · ${rows.length}`}
            isSelected={filter === visibleList?.filter}
            onPress={() => setSelectedFilter(filter)}
          />
        ))}
      </ChipGroup>
    </View>
  );

  return (
    <FlatList
      data={visibleRows}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      ListHeaderComponent={header}
      contentContainerClassName="pb-6"
      initialNumToRender={8}
      windowSize={5}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === visibleRows.length - 1}>
          {item.kind === 'placed' ? (
            <PlacedRowItem row={item} updateOptions={updateOptions} />
          ) : (
            <UnplacedRowItem row={item} updateOptions={updateOptions} />
          )}
        </GroupedRow>
      )}
    />
  );
}
