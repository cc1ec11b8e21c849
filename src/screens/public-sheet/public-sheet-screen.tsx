export function PublicSheetScreen(): null {
  return null;
}
