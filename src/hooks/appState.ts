import { useSelector } from '@legendapp/state/react';
import { createContext, useContext } from 'react';
import type { Content } from '../services/content/contentSchema';
import type { AppServices } from '../services/device/appServices';
import type { Settings } from '../services/settings/settings';
import type { HistoryStore } from './historyStore';
import type { PracticeStore } from './practiceStore';
import type { RunStore } from './runStore';
import type { SettingsStore } from './settingsStore';

/** Created once at launch, after the content has passed validation. */
export interface AppState {
  services: AppServices;
  content: Content;
  settingsStore: SettingsStore;
  runStore: RunStore;
  historyStore: HistoryStore;
  practiceStore: PracticeStore;
}

export const AppStateContext = createContext<AppState | undefined>(undefined);

function useAppState(): AppState {
  const appState = useContext(AppStateContext);
  if (!appState) throw new Error('useAppState was called outside AppStateContext');
  return appState;
}

export function useServices(): AppServices {
  return useAppState().services;
}

export function useContent(): Content {
  return useAppState().content;
}

export function useSettingsStore(): SettingsStore {
  return useAppState().settingsStore;
}

export function useSettings(): Settings {
  return useSelector(useSettingsStore().settings$);
}

export function useRunStore(): RunStore {
  return useAppState().runStore;
}

export function useHistoryStore(): HistoryStore {
  return useAppState().historyStore;
}

export function usePracticeStore(): PracticeStore {
  return useAppState().practiceStore;
}
