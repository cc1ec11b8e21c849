import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FormField } from './form-field';

it('announces an error with the label of its field', () => {
  render(<FormField label="Sold for" error="Enter a price" />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Sold for: Enter a price',
  );
});
