import { buildNewSeason } from './season-draft';
import { buildTeam } from '../../../test/fixtures';

const DRAFT = {
  section: ' 312 ',
  row: '4',
  seatsText: '7-8',
  packageCostText: '6,560',
  faceValueText: '',
  packageScope: 'home',
  includesPreseason: true,
};

describe('buildNewSeason', () => {
  it('parses each field as typed', () => {
    expect(buildNewSeason(buildTeam(), 2026, DRAFT)).toEqual({
      teamId: 'NBA-2',
      year: 2026,
      section: '312',
      row: '4',
      seats: ['7', '8'],
      packageCostCents: 656000,
      faceValueCents: null,
      packageScope: 'home',
      includesPreseason: true,
    });
  });

  it.each([
    { seatsText: '' },
    { packageCostText: ' ' },
    { faceValueText: '-5' },
    { packageScope: null },
  ])('gives null for %j', (changes) => {
    expect(buildNewSeason(buildTeam(), 2026, { ...DRAFT, ...changes })).toBeNull();
  });

  it('excludes the preseason in a college league', () => {
    const team = buildTeam({ league: 'NCAAB' });

    expect(buildNewSeason(team, 2026, DRAFT).includesPreseason).toBe(false);
  });
});
