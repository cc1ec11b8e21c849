import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';

import { GroupedRow } from '@/components/grouped-row';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { PREVIEW_FILTERS, type PreviewFilter } from '@/domain/spreadsheet/preview-filters';

import { MatchedRowItem } from './matched-row-item';
import { UnmatchedRowItem } from './unmatched-row-item';
import type { ImportEditor } from './use-import-preview';

const FILTER_LABELS: Record<PreviewFilter, string> = {
  all: 'All rows',
  flagged: 'Flagged',
  unmatched: 'Not matched',
  overwrites: 'Overwrites',
};
const FILTERS = Object.keys(FILTER_LABELS) as PreviewFilter[];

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
      <ChipGroup isScrollable>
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
          {item.kind === 'matched' ? (
            <MatchedRowItem row={item} updateOptions={updateOptions} />
          ) : (
            <UnmatchedRowItem row={item} updateOptions={updateOptions} />
          )}
        </GroupedRow>
      )}
    />
  );
}
