import { rebaseTicketChange } from './rebase-change';
import { buildSale, buildTicket } from '../../../test/fixtures';

function rebaseEdit(initialFields, localFields, remoteFields) {
  const before = buildTicket(initialFields);
  const change = { before, after: { ...before, ...localFields } };
  return rebaseTicketChange(change, { ...before, ...remoteFields });
}

it('retains a remote sale when only the note was edited', () => {
  const { after } = rebaseEdit({}, { buyerNote: 'Aisle' }, buildSale(12000));
  expect(after).toMatchObject({ status: 'sold', soldPriceCents: 12000, buyerNote: 'Aisle' });
});

it('merges edits to different fields of one sale', () => {
  const { after } = rebaseEdit(buildSale(12000), { feesCents: 1800 }, { soldPriceCents: 12500 });
  expect(after).toMatchObject({ soldPriceCents: 12500, feesCents: 1800 });
});

it('bases a status change on the status that the user saw', () => {
  const { before } = rebaseEdit({}, { status: 'given' }, buildSale(12000));
  expect(before.status).toBe('held');
});
