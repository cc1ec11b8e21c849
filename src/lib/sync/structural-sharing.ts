function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Compares two JSON values by content. */
function isDeepEqual(left: unknown, right: unknown): boolean {
  if (left === right) return true;
  if (!isObject(left) || !isObject(right)) return false;
  const keys = Object.keys(left);
  return (
    keys.length === Object.keys(right).length &&
    keys.every((key) => isDeepEqual(left[key], right[key]))
  );
}

/** Returns `previous` when it has the content of `next`, so that its reference survives. */
export function reuseIfEqual<Value>(previous: Value | undefined, next: Value): Value {
  return previous !== undefined && isDeepEqual(previous, next) ? previous : next;
}

/** Returns `previous` when it holds the same references as `next`, in the same order. */
export function reuseIfSameItems<Item>(previous: Item[] | undefined, next: Item[]): Item[] {
  return previous?.length === next.length && next.every((item, index) => item === previous[index])
    ? previous
    : next;
}
