import {
  addFaceValueChanges,
  countReplacedFaceValues,
  getFaceValuePromptMessage,
} from './face-value';
import { buildSale, buildSeasonData } from '../../../test/fixtures';

const seasonData = buildSeasonData({
  events: [{}, { tickets: [{ faceValueCents: 5000 }, { faceValueCents: 8000 }] }, {}],
});
const [event] = seasonData.events;
const [ticket] = event.tickets;
const saleChanges = { tickets: [{ before: ticket, after: { ...ticket, ...buildSale(12000) } }] };

const applyAnswer = (scope) =>
  addFaceValueChanges(saleChanges, seasonData, event.id, { scope, faceValueCents: 8000 });

it.each([
  ['event', 2],
  ['unpriced', 4],
  ['season', 6],
])('sets the face value in scope %s on %i tickets', (scope, ticketCount) => {
  expect(applyAnswer(scope).tickets.map(({ after }) => after.faceValueCents)).toEqual(
    Array(ticketCount).fill(8000),
  );
});

it('retains the edit that caused the prompt', () => {
  expect(applyAnswer('season').tickets[0].after.soldPriceCents).toBe(12000);
});

it('makes a season-wide answer the face value of later events', () => {
  expect(applyAnswer('season').seasons[0].after.faceValueCents).toBe(8000);
});

it('counts only the face values that differ as replaced', () => {
  expect(countReplacedFaceValues(seasonData, 8000)).toBe(1);
});

it('states the allocated cost in the prompt', () => {
  expect(getFaceValuePromptMessage(seasonData, saleChanges)).toContain('$666.67 of your package');
});

it('has no prompt for a ticket with a face value of 0', () => {
  const tickets = [{ before: ticket, after: { ...ticket, faceValueCents: 0 } }];
  expect(getFaceValuePromptMessage(seasonData, { tickets })).toBeNull();
});
