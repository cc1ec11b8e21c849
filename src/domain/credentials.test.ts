import { normalizeCode, validateEmail, validateNewPassword } from './credentials';

it.each([' Holder@Example.com ', 'first.last+seats@mail.example.co.uk'])(
  'accepts the address "%s"',
  (email) => {
    expect(validateEmail(email)).toBeNull();
  },
);

it.each(['holder', 'holder@example', 'holder@example,com', 'a b@example.com', 'a@example..com'])(
  'rejects the address "%s"',
  (email) => {
    expect(validateEmail(email)).toBe('Enter an address like you@example.com');
  },
);

it.each([
  [7, 'Use at least 8 characters'],
  [8, null],
  [128, null],
  [129, 'Use at most 128 characters'],
])('validates a password of %i code points', (length, expectedMessage) => {
  expect(validateNewPassword('𝒜'.repeat(length))).toBe(expectedMessage);
});

it('extracts the digits of a pasted code', () => {
  expect(normalizeCode(' 012 345\n')).toBe('012345');
});
