export function PendingActionsScreen(): null {
  return null;
}
