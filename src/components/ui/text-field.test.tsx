import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { TextField } from './text-field';

it('focuses a field that opens selected by command on iOS, and by `autoFocus` on Android', () => {
  const ref = createRef();

  render(<TextField ref={ref} label="Sold for" value="260" autoFocus selectTextOnFocus />);

  expect(ref.current.focus).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  expect(screen.getByLabelText('Sold for')).toHaveProp('autoFocus', Platform.OS === 'android');
});
