import { confirmAction } from '@/components/ui/confirm-sheet';
import { openSheet, showToast } from '@/components/ui/overlay-store';
import { formatCount } from '@/domain/labels';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useAppStore } from '@/store/app-context';

import { PasswordSheet } from './password-sheet';

interface AccountActions {
  editPassword: (title: string, email: string) => Promise<void>;
  confirmSignOut: () => Promise<void>;
  confirmDeletion: () => Promise<void>;
  isDeleting: boolean;
}

function confirmLosingChanges(pendingCount: number): Promise<boolean> {
  const pronoun = pendingCount === 1 ? 'it' : 'them';
  return confirmAction({
    title: `${formatCount(pendingCount, 'change')} not sent yet`,
    message: `Signing out now discards ${pronoun}. To keep ${pronoun}, stay signed in until this phone is back online.`,
    confirmLabel: 'Discard and sign out',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  });
}

export function useAccountActions(): AccountActions {
  const { state, actions } = useAppStore();
  const signOut = useAsyncAction(actions.signOut);
  const deletion = useAsyncAction(actions.deleteAccount);

  return {
    isDeleting: deletion.isPending,
    async editPassword(title, email) {
      const isSaved = await openSheet<boolean>((close) => (
        <PasswordSheet title={title} email={email} onSaved={() => close(true)} />
      ));
      if (isSaved) showToast({ message: 'Password saved' });
    },
    async confirmSignOut() {
      const { pendingMutationCount } = state.getState();
      if (pendingMutationCount === 0 || (await confirmLosingChanges(pendingMutationCount))) {
        await signOut.run();
      }
    },
    async confirmDeletion() {
      const isConfirmed = await confirmAction({
        title: 'Delete your account?',
        message:
          'This removes all your seasons, tickets and sales from every phone, and your shared links stop working. It can’t be undone.',
        confirmLabel: 'Delete everything',
        cancelLabel: 'Keep my account',
        isDestructive: true,
      });
      if (isConfirmed) await deletion.run();
    },
  };
}
