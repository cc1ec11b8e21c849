import { useCallback, useMemo, useState } from 'react';

import type { SeasonData } from '@/domain/models';
import { buildPreview, createDefaultOptions } from '@/domain/spreadsheet/build-preview';
import { parseTable } from '@/domain/spreadsheet/parse-table';
import type { ImportOptions, ImportPreview } from '@/domain/spreadsheet/preview-model';
import type { Table } from '@/domain/spreadsheet/read-table';
import { useAppState } from '@/store/app-context';

export type UpdateOptions = (
  getChanges: (options: ImportOptions) => Partial<ImportOptions>,
) => void;

export interface ImportEditor {
  options: ImportOptions;
  preview: ImportPreview;
  /** Keeps its reference between renders. */
  updateOptions: UpdateOptions;
}

/** Holds the holder's choices, and rebuilds the preview when they or the season change. */
export function useImportPreview(table: Table, seasonData: SeasonData): ImportEditor {
  const teamsById = useAppState((state) => state.data.teamsById);
  const [now] = useState(() => new Date());
  const [options, setOptions] = useState(() => createDefaultOptions(table, seasonData.season));

  const { columns, dateOrder, isPreseasonCounted } = options;
  const parsedTable = useMemo(
    () =>
      parseTable(table, { columns, dateOrder, isPreseasonCounted }, { seasonData, teamsById, now }),
    [table, columns, dateOrder, isPreseasonCounted, seasonData, teamsById, now],
  );
  const preview = useMemo(() => buildPreview(parsedTable, options), [parsedTable, options]);
  const updateOptions = useCallback<UpdateOptions>(
    (getChanges) => setOptions((current) => ({ ...current, ...getChanges(current) })),
    [],
  );
  return { options, preview, updateOptions };
}

/** Returns `values` with `value` present or absent, as `isPresent` says. */
export function setMembership<Value>(
  values: readonly Value[],
  value: Value,
  isPresent: boolean,
): Value[] {
  const otherValues = values.filter((other) => other !== value);
  return isPresent ? [...otherValues, value] : otherValues;
}
