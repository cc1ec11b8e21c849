import { listPackageEvents } from './package-draft';
import { applySelectionPreset, listPriceGroups, SELECTION_PRESETS } from './package-presets';
import { buildEvent } from '../../../test/fixtures';

const EVENTS = [
  buildEvent({ id: 'thursday', startsAt: '2027-01-15T03:00:00Z', opponent: 'Utah Jazz' }),
  buildEvent({ id: 'friday', startsAt: '2027-01-16T03:00:00Z' }),
  buildEvent({ id: 'separate', startsAt: '2027-01-17T03:00:00Z', purchaseType: 'separate' }),
  buildEvent({ id: 'sunday', startsAt: '2027-01-18T03:00:00Z' }),
];

const listIds = (events) => events.map(({ id }) => id);

it.each([
  ['All', ['thursday', 'friday', 'sunday']],
  ['None', []],
  ['Fri–Sun', ['friday', 'sunday']],
  ['Mon–Thu', ['thursday']],
  ['Every other', ['thursday', 'sunday']],
])('the preset "%s" selects %j', (label, expectedIds) => {
  const preset = SELECTION_PRESETS.find((candidate) => candidate.label === label);

  const draft = applySelectionPreset({}, EVENTS, preset);

  expect(listIds(listPackageEvents(EVENTS, draft))).toEqual(expectedIds);
});

it('groups the package events by opponent, alphabetically', () => {
  const { opponentGroups } = listPriceGroups(EVENTS, {}, {});

  expect(opponentGroups.map(({ label, events }) => [label, listIds(events)])).toEqual([
    ['Denver Nuggets', ['friday', 'sunday']],
    ['Utah Jazz', ['thursday']],
  ]);
});

it('leaves an event with a typed face value out of the unpriced group', () => {
  const { generalGroups } = listPriceGroups(EVENTS, { friday: { faceValueText: '80' } }, {});

  const unpricedGroup = generalGroups.find(({ key }) => key === 'unpriced');
  expect(listIds(unpricedGroup.events)).toEqual(['thursday', 'sunday']);
});
