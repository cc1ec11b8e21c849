import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/app-text';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { ToggleRow } from '@/components/ui/toggle';
import { sumBy } from '@/domain/collections';
import { formatCount } from '@/domain/labels';

import { type ImportEditor, setMembership } from './use-import-preview';

const INITIAL_LOCATION_COUNT = 3;
const LOCATION_PAGE_SIZE = 25;

/** Lists the sections and rows that are not the season's, each with a switch that claims it. */
export function OtherLocations({ editor }: { editor: ImportEditor }): ReactElement | null {
  const [visibleCount, setVisibleCount] = useState(INITIAL_LOCATION_COUNT);
  const { otherLocations } = editor.preview;
  if (otherLocations.length === 0) return null;

  const skippedRowCount = sumBy(otherLocations, ({ isClaimed, rowCount }) =>
    isClaimed ? 0 : rowCount,
  );

  return (
    <>
      <SectionHeader
        isSubtle
        title={`Other sections · ${formatCount(skippedRowCount, 'row')} skipped`}
      />
      <RowGroup>
        {otherLocations.slice(0, visibleCount).map(({ label, rowCount, isClaimed }) => (
          <ToggleRow
            key={label}
            title={label}
            subtitle={`${formatCount(rowCount, 'row')} ${isClaimed ? 'counted as yours' : 'skipped'}`}
            isOn={isClaimed}
            onChange={(isOn) =>
              editor.updateOptions(({ claimedLocations }) => ({
                claimedLocations: setMembership(claimedLocations, label, isOn),
              }))
            }
          />
        ))}
        {otherLocations.length > visibleCount && (
          <ListRow
            title={formatCount(otherLocations.length - visibleCount, 'more section')}
            onPress={() => setVisibleCount(visibleCount + LOCATION_PAGE_SIZE)}
          />
        )}
      </RowGroup>
      <AppText variant="secondary" color="muted" className="-mt-1">
        Turn one on if it’s another name for your seats.
      </AppText>
    </>
  );
}
