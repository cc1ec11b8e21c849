import { Button } from './button';
import { openSheet } from './overlay-store';
import { Sheet } from './sheet';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Resolves to true when the user confirms, and to false when they cancel or dismiss. */
export async function confirmAction({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
}: Confirmation): Promise<boolean> {
  const isConfirmed = await openSheet<boolean>((close) => (
    <Sheet
      title={title}
      message={message}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => close(true)}
          />
          <Button label={cancelLabel} variant="secondary" onPress={() => close(false)} />
        </>
      }
    />
  ));
  return isConfirmed === true;
}

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}
