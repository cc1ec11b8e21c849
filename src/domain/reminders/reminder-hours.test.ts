import { parseReminderHours } from './reminder-hours';

it.each([
  ['1', 1],
  ['168', 168],
  [' 24 ', 24],
  ['48h', 48],
  ['3 Hours', 3],
])('parses "%s" as %i', (text, expected) => {
  expect(parseReminderHours(text)).toEqual({ isValid: true, value: expected });
});

it.each(['0', '169', '-5'])('names the range for "%s"', (text) => {
  expect(parseReminderHours(text).message).toContain('1 to 168');
});

it.each(['', '1.5', '2 days', 'abc'])('asks for a whole number for "%s"', (text) => {
  expect(parseReminderHours(text).message).toContain('whole number');
});
