/** Queries and actions shared by the tests of Event Detail, the Ticket Editor and their forms. */

import { screen, userEvent } from '@testing-library/react-native';

export const FUTURE_START = '2999-01-19T03:30:00Z';
export const PAST_START = '2020-01-19T03:30:00Z';

export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Appends `text` to a field, one key at a time. */
export async function typeText(label, text) {
  await userEvent.type(await screen.findByLabelText(label), text);
}

export function listStoredEvents(store) {
  return store.state.getState().data.seasons[0].events;
}

export function listStoredValues(store, field) {
  return listStoredEvents(store).flatMap(({ tickets }) => tickets.map((ticket) => ticket[field]));
}
