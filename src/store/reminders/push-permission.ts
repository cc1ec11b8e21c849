import type { PushGateway } from '@/lib/platform/push-gateway';

import type { AppStore } from '../app-state';

/** Shows the system's permission prompt and records the answer. */
export async function requestPushPermission(
  { state, actions }: AppStore,
  pushGateway: PushGateway,
): Promise<void> {
  const pushPermission = await pushGateway.requestPermission();
  // Android reports a first refusal as `undetermined`, which must not bring the prompt back.
  await actions.updatePreferences({ hasDeclinedPushPrompt: pushPermission !== 'granted' });
  state.setState({ pushPermission });
}

/** Saves the device's push token in the profile, when the gateway has one. */
export async function savePushToken(
  { state, actions }: AppStore,
  pushGateway: PushGateway,
): Promise<void> {
  const pushToken = await pushGateway.getToken();
  const { profile } = state.getState().data;
  if (pushToken === null || profile === null || pushToken === profile.pushToken) return;
  await actions.saveChanges({ profile: { before: profile, after: { ...profile, pushToken } } });
}
