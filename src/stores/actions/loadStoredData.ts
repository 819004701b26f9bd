import AsyncStorage from '@react-native-async-storage/async-storage';

import { entitlementStore } from '../entitlementStore';
import { remoteDeletionStore } from '../remoteDeletionStore';
import { scanStore } from '../scanStore';
import { settingsStore } from '../settingsStore';
import { STORAGE_KEY_PREFIX } from '../storageFormat';
import { tickTrackStore } from '../tickTrackStore';

const PERSISTED_STORES = [
  scanStore,
  tickTrackStore,
  settingsStore,
  entitlementStore,
  remoteDeletionStore,
];

export async function getStoredKeys(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(STORAGE_KEY_PREFIX));
}

/** Includes the ids of unreadable records, which the scan store omits. */
export function extractScanIds(storedKeys: string[]): string[] {
  return storedKeys
    .filter((key) => key.startsWith(scanStore.keyPrefix))
    .map((key) => key.slice(scanStore.keyPrefix.length));
}

/** Fills every persisted store from one batched read. */
export async function loadStoredData(): Promise<void> {
  const entries = await AsyncStorage.multiGet(await getStoredKeys());
  for (const store of PERSISTED_STORES) store.loadEntries(entries);
}
