import type { AxiosInstance } from 'axios';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { PlatformAdapters } from '@/lib/platform/platform-adapters';

import type { AppActions, AppState, AppStore } from './app-state';

interface AppContextValue {
  store: AppStore;
  adapters: PlatformAdapters;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (value === null) throw new Error('AppContext has no provider above this component');
  return value;
}

export function useAppStore(): AppStore {
  return useAppContext().store;
}

/** `selector` must return a primitive or a stable reference. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useAppStore().state, selector);
}

export function useAppActions(): AppActions {
  return useAppStore().actions;
}

export function useApiClient(): AxiosInstance {
  return useAppStore().apiClient;
}

export function usePlatformAdapters(): PlatformAdapters {
  return useAppContext().adapters;
}
