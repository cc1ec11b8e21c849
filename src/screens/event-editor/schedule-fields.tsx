import type { ReactElement } from 'react';

import { DateTimeRow } from '@/components/date-time-row';
import { RowGroup } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TextField } from '@/components/ui/text-field';
import { ToggleRow } from '@/components/ui/toggle';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import { changeGameType, changeHomeAway, type EventDraft } from '@/domain/schedule/event-draft';

const HOME_AWAY_OPTIONS = [
  { value: 'home', label: 'Home' },
  { value: 'away', label: 'Away' },
] as const;

const GAME_TYPE_OPTIONS = [
  { value: 'pre', label: 'Preseason' },
  { value: 'regular', label: 'Regular' },
  { value: 'post', label: 'Postseason' },
] as const;

interface ScheduleFieldsProps {
  draft: EventDraft;
  onChange: (changes: Partial<EventDraft>) => void;
  homeVenue: string;
  isCancellable: boolean;
}

export function ScheduleFields({
  draft,
  onChange,
  homeVenue,
  isCancellable,
}: ScheduleFieldsProps): ReactElement {
  return (
    <>
      <SegmentedControl
        label="Home or away"
        options={HOME_AWAY_OPTIONS}
        value={draft.isHome ? 'home' : 'away'}
        onChange={(side) => onChange(changeHomeAway(draft, side === 'home', homeVenue))}
      />
      <RowGroup>
        <DateTimeRow
          mode="date"
          label="Date"
          value={draft.date}
          onChange={(date) => onChange({ date })}
        />
        {!draft.timeTbd && (
          <DateTimeRow
            mode="time"
            label="Start time"
            value={draft.time}
            onChange={(time) => onChange({ time })}
          />
        )}
        <ToggleRow
          title="Time TBD"
          isOn={draft.timeTbd}
          onChange={(timeTbd) => onChange({ timeTbd })}
        />
        {isCancellable && (
          <ToggleRow
            title="Cancelled"
            isOn={draft.cancelled}
            onChange={(cancelled) => onChange({ cancelled })}
          />
        )}
      </RowGroup>
      <TextField
        label="Venue (optional)"
        value={draft.venue}
        onChangeText={(venue) => onChange({ venue })}
        maxLength={MAX_TEXT_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
      />

      <SegmentedControl
        label="Type of game"
        options={GAME_TYPE_OPTIONS}
        value={draft.gameType}
        onChange={(gameType) => onChange(changeGameType(draft, gameType))}
      />
    </>
  );
}
