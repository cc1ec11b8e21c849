export function SeasonAnalyticsScreen(): null {
  return null;
}
