import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from './native-date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const pickDate = Platform.select({
  ios: (date) => fireEvent(screen.getByLabelText('Sold on'), 'valueChange', {}, date),
  android: (date) => {
    fireEvent.press(screen.getByRole('button', { name: 'Sold on, Jan 8, 2027' }));
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date);
  },
});

it('reports the date chosen in the system picker', () => {
  const onChange = jest.fn();
  render(
    <NativeDateTimePicker
      mode="date"
      label="Sold on"
      value={new Date(2027, 0, 8)}
      onChange={onChange}
    />,
  );

  pickDate(new Date(2027, 0, 9));

  expect(onChange).toHaveBeenCalledWith(new Date(2027, 0, 9));
});
