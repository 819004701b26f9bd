import { useStore } from 'zustand';

import { settingsStore } from '@/stores/settingsStore';
import type { Settings } from '@/types/settings';

import { type Action, useAction } from './useAction';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(settingsStore.state, (settings) => settings[name]);
}

export function useSaveSettings(): Action<Partial<Settings>> {
  return useAction(settingsStore.saveChanges);
}
