export function TicketEditorScreen(): null {
  return null;
}
