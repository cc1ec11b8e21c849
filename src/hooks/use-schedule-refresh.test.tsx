import { screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/button';

import { useScheduleRefresh } from './use-schedule-refresh';
import { renderScreen } from '../../test/render-screen';
import { pressControl } from '../../test/user-actions';

function RefreshButton() {
  return <Button label="Refresh" onPress={useScheduleRefresh('season-id').refreshSchedule} />;
}

it('shows the failure, and the summary after Retry', async () => {
  const replies = [
    { status: 502, data: { code: 'scheduleSourceUnavailable', message: 'Source is down' } },
    { data: { timeChangedCount: 2 } },
  ];
  await renderScreen(RefreshButton, {
    handleRequest: ({ url }) => (url === '/seasons/season-id/import' ? replies.shift() : undefined),
  });

  await pressControl('Refresh');
  expect(await screen.findByText('Source is down')).toBeOnTheScreen();

  await pressControl('Retry');
  expect(await screen.findByText('2 times changed')).toBeOnTheScreen();
});
