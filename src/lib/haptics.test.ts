import * as Haptics from 'expo-haptics';

import { playSaveHaptic } from './haptics';

it('logs a failed haptic instead of leaving a rejection unhandled', async () => {
  const error = new Error('no haptic engine');
  jest.spyOn(Haptics, 'impactAsync').mockRejectedValue(error);
  Haptics.performAndroidHapticsAsync.mockRejectedValue(error);
  const warning = new Promise((resolve) => jest.spyOn(console, 'warn').mockImplementation(resolve));

  playSaveHaptic();

  expect(await warning).toBe(error);
});
