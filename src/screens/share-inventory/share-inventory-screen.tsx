export function ShareInventoryScreen(): null {
  return null;
}
