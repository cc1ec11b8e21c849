import { showErrorToast } from '@/components/error-toast';
import { confirmAction } from '@/components/ui/confirm-sheet';
import type { ChangeSet } from '@/domain/change-set';
import { addFaceValueChanges, getFaceValuePromptMessage } from '@/domain/tickets/face-value';
import { formatTickets } from '@/domain/tickets/outcome-text';
import { rebaseTicketChange } from '@/domain/tickets/rebase-change';
import { useSaveChanges } from '@/hooks/use-save-changes';
import { useAppStore } from '@/store/app-context';
import type { AppState } from '@/store/app-state';
import { selectEvent, selectSeasonDataOfEvent } from '@/store/selectors';

import { openFaceValuePrompt } from './face-value-prompt';

interface PromptOptions {
  eventId: string;
  /** Whether "Not now" turns the prompt off for the season, on this device. */
  remembersDismissal: boolean;
}

/** Each function resolves to whether it saved, and shows `message` with Undo if it did. */
interface TicketSaver {
  saveTickets: (changeSet: ChangeSet, message: string) => Promise<boolean>;
  /** First asks before selling an attended ticket, and for a missing face value. */
  saveTicketsWithPrompts: (
    changeSet: ChangeSet,
    message: string,
    options: PromptOptions,
  ) => Promise<boolean>;
}

function rebaseChangeSet(changeSet: ChangeSet, state: AppState): ChangeSet {
  const tickets = changeSet.tickets?.map((change) => {
    const { id, eventId } = change.before;
    const currentTicket = selectEvent(state, eventId)?.tickets.find((ticket) => ticket.id === id);
    return currentTicket ? rebaseTicketChange(change, currentTicket) : change;
  });
  return { ...changeSet, tickets };
}

async function confirmAttendedSale({ tickets = [] }: ChangeSet): Promise<boolean> {
  const attendedTickets = tickets
    .filter(({ before, after }) => before.attended && after.status === 'sold')
    .map(({ before }) => before);
  if (attendedTickets.length === 0) return true;
  return confirmAction({
    title: 'Sell an attended ticket?',
    message: `${formatTickets(attendedTickets)} will no longer be marked attended.`,
    confirmLabel: 'Sell anyway',
  });
}

export function useSaveTickets(): TicketSaver {
  const { state, actions } = useAppStore();
  const saveChanges = useSaveChanges();

  /** Resolves to `changeSet` with the answer added, or to null when the prompt is dismissed. */
  async function promptForFaceValue(
    changeSet: ChangeSet,
    { eventId, remembersDismissal }: PromptOptions,
  ): Promise<ChangeSet | null> {
    const currentState = state.getState();
    const seasonData = selectSeasonDataOfEvent(currentState, eventId);
    const dismissedIds = currentState.preferences.faceValuePromptDismissedSeasonIds;
    if (!seasonData || (remembersDismissal && dismissedIds.includes(seasonData.season.id))) {
      return changeSet;
    }
    const message = getFaceValuePromptMessage(seasonData, rebaseChangeSet(changeSet, currentState));
    if (message === null) return changeSet;

    const answer = await openFaceValuePrompt(seasonData, message);
    if (answer === undefined) return null;
    if (answer !== 'skipped') return addFaceValueChanges(changeSet, seasonData, eventId, answer);
    if (remembersDismissal) {
      const faceValuePromptDismissedSeasonIds = [...dismissedIds, seasonData.season.id];
      actions.updatePreferences({ faceValuePromptDismissedSeasonIds }).catch(showErrorToast);
    }
    return changeSet;
  }

  const saveTickets: TicketSaver['saveTickets'] = (changeSet, message) =>
    saveChanges(rebaseChangeSet(changeSet, state.getState()), message);

  return {
    saveTickets,
    saveTicketsWithPrompts: async (changeSet, message, options) => {
      if (!(await confirmAttendedSale(changeSet))) return false;
      const answeredChangeSet = await promptForFaceValue(changeSet, options);
      if (answeredChangeSet === null) return false;
      return saveTickets(
        answeredChangeSet,
        answeredChangeSet === changeSet ? message : `${message} Face value applied.`,
      );
    },
  };
}
