import { getLocales } from 'expo-localization';

import { findRegion } from '@/content/regionLookup';
import { getRegionSettings } from '@/domain/region';
import { type Settings, settingsSchema } from '@/types/settings';

import { createValueStore } from './createValueStore';

export const settingsStore = createValueStore<Settings>('settings', settingsSchema, () => ({
  disclaimerAccepted: false,
  ...getRegionSettings(findRegion(getLocales()[0].regionCode)),
  trackingConsent: false,
  persons: [],
  appearance: 'system',
}));
