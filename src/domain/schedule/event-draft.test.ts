import {
  buildEventChanges,
  changeGameType,
  changeHomeAway,
  convertDraftToValues,
  convertEventToDraft,
  createEventDraft,
  validateEventDraft,
} from './event-draft';
import { buildEvent, buildTeam } from '../../../test/fixtures';

const DRAFT = { ...createEventDraft('TD Garden', new Date(2027, 0, 11, 9)), opponent: 'Heat' };

describe('convertDraftToValues', () => {
  it('combines the date of one picker with the time of the other', () => {
    const draft = { ...DRAFT, date: new Date(2027, 6, 4, 1), time: new Date(2027, 0, 1, 19, 30) };

    expect(convertDraftToValues(draft, []).startsAt).toBe('2027-07-05T02:30:00.000Z');
  });

  it('stores a TBD game at midnight UTC of its local date', () => {
    expect(convertDraftToValues({ ...DRAFT, timeTbd: true }, []).startsAt).toBe(
      '2027-01-12T00:00:00.000Z',
    );
  });

  it('links an opponent that names a team', () => {
    const values = convertDraftToValues({ ...DRAFT, opponent: ' celtics ' }, [buildTeam()]);

    expect(values).toMatchObject({ opponent: 'Boston Celtics', opponentTeamId: 'NBA-2' });
  });

  it('drops the cost of a game in the package', () => {
    expect(
      convertDraftToValues({ ...DRAFT, purchaseCostText: '90' }, []).purchaseCostCents,
    ).toBeNull();
  });

  it.each([
    { startsAt: '2027-01-19T03:30:00.000Z' },
    { startsAt: '2027-01-19T00:00:00.000Z', timeTbd: true },
    { startsAt: '2027-01-19T03:30:00.000Z', purchaseType: 'separate', purchaseCostCents: 1250 },
  ])('leaves an unedited event unchanged: %j', (overrides) => {
    const event = buildEvent(overrides);

    expect(event).toMatchObject(convertDraftToValues(convertEventToDraft(event), []));
  });
});

describe('validateEventDraft', () => {
  it.each([
    [{ opponent: ' ' }, 'opponent'],
    [{ purchaseType: 'separate', purchaseCostText: 'abc' }, 'purchaseCost'],
  ])('rejects %j', (changes, field) => {
    expect(validateEventDraft({ ...DRAFT, ...changes })).toEqual({ [field]: expect.any(String) });
  });
});

describe('changeGameType', () => {
  it('makes a postseason game a separate purchase', () => {
    expect(changeGameType(DRAFT, 'post').purchaseType).toBe('separate');
  });

  it('keeps a separate purchase whose cost was typed', () => {
    const draft = { ...changeGameType(DRAFT, 'post'), purchaseCostText: '300' };

    expect(changeGameType(draft, 'regular').purchaseType).toBe('separate');
  });
});

describe('changeHomeAway', () => {
  it('clears the home venue of an away game', () => {
    expect(changeHomeAway(DRAFT, false, 'TD Garden').venue).toBe('');
  });

  it('keeps a typed venue', () => {
    expect(changeHomeAway({ ...DRAFT, venue: 'Fenway' }, false, 'TD Garden').venue).toBe('Fenway');
  });
});

describe('buildEventChanges', () => {
  const event = buildEvent({ startsAt: '2027-01-05T03:00:00Z', tickets: [{ attended: true }, {}] });
  const values = convertDraftToValues(DRAFT, []);

  it('clears attended when the game moves into the future', () => {
    const { tickets } = buildEventChanges(event, values, new Date(2027, 0, 11));

    expect(tickets.map(({ after }) => after.attended)).toEqual([false]);
  });

  it('keeps attended when the game stays in the past', () => {
    expect(buildEventChanges(event, values, new Date(2027, 1, 1)).tickets).toEqual([]);
  });
});
