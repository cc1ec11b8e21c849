import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { RowGroup } from '@/components/ui/card';
import { ToggleRow } from '@/components/ui/toggle';
import type { EventRecord } from '@/domain/models';

import type { ImportEditor } from './use-import-preview';

interface GameNumberingProps {
  events: readonly EventRecord[];
  editor: ImportEditor;
}

/** Says which event is game 1, for a table with game numbers. */
export function GameNumbering({
  events,
  editor: { options, updateOptions },
}: GameNumberingProps): ReactElement | null {
  if (!options.columns.some(({ field }) => field === 'gameNumber')) return null;
  if (!events.some((event) => event.gameType === 'pre' && event.isHome)) {
    return (
      <AppText variant="secondary" color="muted">
        Game 1 is the home opener. If your numbers count preseason games, add those in Season
        Settings first.
      </AppText>
    );
  }
  return (
    <RowGroup>
      <ToggleRow
        title="Count preseason games"
        subtitle={`Game 1 is the ${options.isPreseasonCounted ? 'first preseason home game' : 'home opener'}`}
        isOn={options.isPreseasonCounted}
        onChange={(isPreseasonCounted) => updateOptions(() => ({ isPreseasonCounted }))}
      />
    </RowGroup>
  );
}
