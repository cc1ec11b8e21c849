import { parseAmountCents } from './money';

/** The user-facing message of each invalid field. */
export type FieldErrors<Field extends string = string> = Partial<Record<Field, string>>;

export function findInvalidField<Field extends string>(
  errors: FieldErrors<Field>,
): Field | undefined {
  return (Object.keys(errors) as Field[]).find((field) => errors[field] !== undefined);
}

/** Returns why `text` is invalid. Blank `text` is invalid only when `requiredMessage` is given. */
export function getAmountError(text: string, requiredMessage?: string): string | undefined {
  const result = parseAmountCents(text);
  if (!result.isValid) return result.message;
  return result.value === null ? requiredMessage : undefined;
}

/** Returns null for blank or invalid `text`; `getAmountError` tells the two apart. */
export function readAmountCents(text: string): number | null {
  const result = parseAmountCents(text);
  return result.isValid ? result.value : null;
}

export function isAmountBlank(text: string): boolean {
  const result = parseAmountCents(text);
  return result.isValid && result.value === null;
}

export function readOptionalText(text: string | null): string | null {
  return text?.trim() || null;
}
