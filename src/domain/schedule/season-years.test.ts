import { getCurrentSeasonYear, listSeasonYearOptions } from './season-years';

describe('getCurrentSeasonYear', () => {
  it.each([
    ['MLB', '2027-01-11', 2027],
    ['MLB', '2027-10-20', 2027],
    ['MLB', '2027-12-01', 2028],
    ['NBA', '2027-01-11', 2026],
    ['NBA', '2027-07-01', 2027],
    ['NFL', '2027-01-11', 2026],
    ['NFL', '2027-03-01', 2027],
  ])('for %s on %s is %i', (league, date, year) => {
    expect(getCurrentSeasonYear(league, new Date(`${date}T12:00`))).toBe(year);
  });
});

describe('listSeasonYearOptions', () => {
  const now = new Date('2027-01-11T12:00');

  it('marks the season in progress', () => {
    expect(listSeasonYearOptions('NBA', now)).toEqual([
      { year: 2026, phase: 'inProgress' },
      { year: 2027, phase: 'next' },
      { year: 2028, phase: 'later' },
    ]);
  });

  it('marks no season as in progress in the off-season', () => {
    const phases = listSeasonYearOptions('MLB', now).map((option) => option.phase);

    expect(phases).toEqual(['finished', 'next', 'later']);
  });
});
