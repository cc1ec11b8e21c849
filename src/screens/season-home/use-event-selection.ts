import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { EventWithTickets } from '@/domain/models';
import { playSelectionHaptic } from '@/lib/haptics';

export interface EventSelection {
  isActive: boolean;
  /** Includes selected events that the current filters or period hide. */
  selectedEvents: EventWithTickets[];
  isSelected: (eventId: string) => boolean;
  start: () => void;
  stop: () => void;
  /** Starts the selection if it is inactive. The reference is stable. */
  toggleEvent: (eventId: string) => void;
  selectEvents: (events: readonly EventWithTickets[]) => void;
}

/** While the selection is active, Android back and the back gesture end it instead of leaving. */
export function useEventSelection(events: readonly EventWithTickets[]): EventSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isActive = selectedIds !== null;
  const isSelected = (eventId: string): boolean => selectedIds?.has(eventId) ?? false;
  const stop = (): void => setSelectedIds(null);
  usePreventRemove(isActive, stop);

  const toggleEvent = useCallback((eventId: string) => {
    playSelectionHaptic();
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(eventId)) nextIds.add(eventId);
      return nextIds;
    });
  }, []);

  return {
    isActive,
    selectedEvents: events.filter((event) => isSelected(event.id)),
    isSelected,
    start: () => setSelectedIds(new Set()),
    stop,
    toggleEvent,
    selectEvents: (nextEvents) => setSelectedIds(new Set(nextEvents.map((event) => event.id))),
  };
}
