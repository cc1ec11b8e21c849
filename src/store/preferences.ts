import type { KeyValueStorage } from '@/lib/platform/platform-adapters';

import type { Preferences } from './app-state';

const PREFERENCES_KEY = 'preferences';

export const DEFAULT_PREFERENCES: Preferences = {
  isPushEnabled: true,
  faceValuePromptDismissedSeasonIds: [],
  hasDeclinedPushPrompt: false,
};

export async function readPreferences(storage: KeyValueStorage): Promise<Preferences> {
  return {
    ...DEFAULT_PREFERENCES,
    ...JSON.parse((await storage.getItem(PREFERENCES_KEY)) ?? '{}'),
  };
}

export function writePreferences(
  storage: KeyValueStorage,
  preferences: Preferences,
): Promise<void> {
  return storage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
}
