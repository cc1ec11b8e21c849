export function SeasonSettingsScreen(): null {
  return null;
}
