import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppActions, useAppState } from '@/store/app-context';

/** Opens the Add Season wizard once after a sign-in, if the loaded account has no seasons. */
export function useFirstSeasonPrompt(): void {
  const navigation = useNavigation();
  const { clearNewSession } = useAppActions();
  const isNewSessionLoaded = useAppState(
    (state) => state.isNewSession && state.dataStatus === 'ready',
  );
  const hasSeasons = useAppState((state) => state.data.seasons.length > 0);

  useEffect(() => {
    if (!isNewSessionLoaded) return;
    clearNewSession();
    if (!hasSeasons) navigation.navigate('AddSeason');
  }, [isNewSessionLoaded, hasSeasons, clearNewSession, navigation]);
}
