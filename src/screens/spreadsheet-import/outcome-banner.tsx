import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { formatCount } from '@/domain/labels';
import { PREVIEW_FILTERS } from '@/domain/spreadsheet/preview-filters';
import type { ImportPreview } from '@/domain/spreadsheet/preview-model';

/** Says what the import leaves out or replaces, since those rows may be far down the list. */
export function OutcomeBanner({
  preview: { rows, totals },
}: {
  preview: ImportPreview;
}): ReactElement {
  if (rows.length === 0) {
    const message = 'Every row is a total or is for another section.';
    return (
      <Banner tone="warning" icon="alert-circle" title="No rows to import" message={message} />
    );
  }
  const excludedCount = rows.filter((row) => row.kind === 'unmatched' || !row.isIncluded).length;
  const overwriteCount = rows.filter(PREVIEW_FILTERS.overwrites).length;
  const problems = [
    excludedCount > 0 && `${formatCount(excludedCount, 'row')} will be left out`,
    overwriteCount > 0 && `${formatCount(overwriteCount, 'row')} will replace what you’ve recorded`,
  ].flatMap((problem) => problem || []);

  const [title, message] = problems;
  if (title) return <Banner tone="warning" icon="alert-circle" title={title} message={message} />;
  return totals.changedTicketCount === 0 ? (
    <Banner
      tone="info"
      icon="checkmark-circle"
      title="Nothing new here"
      message="These rows change none of your tickets."
    />
  ) : (
    <Banner
      tone="success"
      icon="checkmark-circle"
      title="Ready to import"
      message={`${formatCount(rows.length, 'row')} matched to your games.`}
    />
  );
}
