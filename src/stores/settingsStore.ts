import { getLocales } from 'expo-localization';

import { findRegion } from '@/content/regionLookup';
import { getRegionSettings } from '@/domain/region';
import type { EmergencyRegion } from '@/types/content';
import { type Settings, settingsSchema } from '@/types/settings';

import { createValueStore } from './createValueStore';

export const settingsStore = createValueStore<Settings>('settings', settingsSchema, () => ({
  disclaimerAccepted: false,
  ...getRegionSettings(findRegion(getLocales()[0].regionCode)),
  trackingConsent: false,
  persons: [],
  appearance: 'system',
}));

/** Choosing the current region again keeps a number that the user has edited. */
export async function saveRegion(region: EmergencyRegion): Promise<void> {
  if (region.code !== settingsStore.getValue().region) {
    await settingsStore.saveChanges(getRegionSettings(region));
  }
}
