import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

/** On Android, only `performAndroidHapticsAsync` respects the system's touch feedback setting. */
function playHaptic(androidType: Haptics.AndroidHaptics, playIosHaptic: () => Promise<void>): void {
  const playback =
    Platform.OS === 'android' ? Haptics.performAndroidHapticsAsync(androidType) : playIosHaptic();
  playback.catch(console.warn);
}

export function playSelectionHaptic(): void {
  playHaptic(Haptics.AndroidHaptics.Clock_Tick, Haptics.selectionAsync);
}

export function playSaveHaptic(): void {
  playHaptic(Haptics.AndroidHaptics.Virtual_Key, () =>
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  );
}
