/** The value of a user's input, or a user-facing message that names why it is invalid. */
export type ParseResult<Value> =
  { isValid: true; value: Value } | { isValid: false; message: string };

export function getParseError(result: ParseResult<unknown>): string | undefined {
  return result.isValid ? undefined : result.message;
}
