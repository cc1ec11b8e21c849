export function SeasonHomeScreen(): null {
  return null;
}
