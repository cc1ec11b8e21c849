export function PackageEventSelectorScreen(): null {
  return null;
}
