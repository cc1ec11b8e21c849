import { formatIsoDate } from '../date-format';
import { detectDateOrder, parseDateCell, parseTimeMinutes } from './parse-date';

const MIDSEASON_DATE = new Date(2027, 0, 10);

function parseIsoDate(text, order = null) {
  return formatIsoDate(parseDateCell(text, order, MIDSEASON_DATE).value.date);
}

describe('parseDateCell', () => {
  it.each([
    '2026-09-29',
    '2026/9/29',
    '20260929',
    '9/29/26',
    '09-29-2026',
    '29.09.2026',
    '9/29',
    'Sep 29, 2026',
    'Sept. 29th',
    'Tuesday, September 29, 2026 at 7:05 PM EDT',
    'Tue 9/29 7pm',
    '29-Sep-26',
    '29 Sep 2026',
    '2026-09-29T19:05:00',
    '46294',
  ])('reads %s', (text) => {
    expect(parseIsoDate(text)).toBe('2026-09-29');
  });

  it('puts a date without a year in the season', () => {
    expect(parseIsoDate('Apr 14')).toBe('2027-04-14');
  });

  it.each(['2026-09-30T02:10:00Z', '2026-09-29 22:10:00 -0400', '2026-09-30 02:10:00 UTC'])(
    'converts %s to local time',
    (text) => {
      expect(parseDateCell(text, null, MIDSEASON_DATE).value).toEqual({
        date: new Date(2026, 8, 29),
        timeMinutes: 19 * 60 + 10,
      });
    },
  );

  it('names both readings of an ambiguous date', () => {
    expect(parseDateCell('11/2/26', null, MIDSEASON_DATE).message).toMatch(/Nov 2 or Feb 11/);
  });

  it('reads an ambiguous date in the given order', () => {
    expect(parseIsoDate('11/2/27', 'dayFirst')).toBe('2027-02-11');
  });

  it.each(['2/30/27', '13/13/26', 'Nov 2026', 'next week', '14', '9/29/026', '9/29-9/30'])(
    'refuses %s',
    (text) => {
      expect(parseDateCell(text, 'monthFirst', MIDSEASON_DATE).isValid).toBe(false);
    },
  );
});

describe('detectDateOrder', () => {
  it.each([
    [['11/2/26', '11/14/26'], 'monthFirst'],
    [['2/11/26', '14/11/26'], 'dayFirst'],
    [['11/2/26', '2026-11-14', '14 Nov 2026'], null],
    [['11/14/26', '21/11/26'], null],
  ])('reads %j as %s', (dateTexts, expectedOrder) => {
    expect(detectDateOrder(dateTexts)).toBe(expectedOrder);
  });
});

describe('parseTimeMinutes', () => {
  it.each(['7:05 PM', '7:05\u202fp.m.', '7:05p', '19:05', '19:05:00', '7:05'])(
    'reads %s',
    (text) => {
      expect(parseTimeMinutes(text)).toBe(19 * 60 + 5);
    },
  );

  it('reads 12:05 PM as just after noon', () => {
    expect(parseTimeMinutes('12:05 PM')).toBe(12 * 60 + 5);
  });
});
