export function SeasonsScreen(): null {
  return null;
}
