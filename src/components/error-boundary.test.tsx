import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './error-boundary';

it('remounts its children after a render error', () => {
  jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function Child() {
    if (shouldThrow) throw new Error('render failed');
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Start again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
