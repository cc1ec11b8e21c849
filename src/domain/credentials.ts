export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

/** Each validator returns a message for the user, or null when the value is valid. */
export function validateEmail(text: string): string | null {
  const email = text.trim();
  if (email === '') return 'Enter your e-mail address';
  return /^[^\s@,]+@[^\s@,.]+(\.[^\s@,.]+)+$/.test(email)
    ? null
    : 'Enter an address like you@example.com';
}

export function validateNewPassword(password: string): string | null {
  // The server counts code points, not UTF-16 units.
  const { length } = Array.from(password);
  if (length < MIN_PASSWORD_LENGTH) return `Use at least ${MIN_PASSWORD_LENGTH} characters`;
  return length > MAX_PASSWORD_LENGTH ? `Use at most ${MAX_PASSWORD_LENGTH} characters` : null;
}

export function validateCode(code: string): string | null {
  return code.length === CODE_LENGTH ? null : `Enter all ${CODE_LENGTH} digits`;
}

/** Returns the digits of a typed or pasted code, such as `123 456`. */
export function normalizeCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
