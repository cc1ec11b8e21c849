import { screen } from '@testing-library/react-native';

import { EventReminderList } from './event-reminder-list';
import { buildSeasonData } from '../../test/fixtures';
import { renderScreen } from '../../test/render-screen';

function renderEventAfter(hourCount) {
  const startsAt = new Date(Date.now() + hourCount * 3_600_000).toISOString();
  const seasonData = buildSeasonData({ events: [{ startsAt }] });
  return renderScreen(() => <EventReminderList eventId={seasonData.events[0].id} />, {
    seasons: [seasonData],
  });
}

it('lists the pending reminders of the event', async () => {
  await renderEventAfter(100);
  expect(screen.getByText('2 tickets unsold')).toBeOnTheScreen();
  expect(screen.getByText('Game reminder')).toBeOnTheScreen();
});

it('renders no heading when every reminder has passed', async () => {
  await renderEventAfter(5);
  expect(screen.queryByText('Reminders')).toBeNull();
});
