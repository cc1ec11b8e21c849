export function AddSeasonScreen(): null {
  return null;
}
