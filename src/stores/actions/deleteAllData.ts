import AsyncStorage from '@react-native-async-storage/async-storage';

import { excludeItems } from '@/domain/collections';
import type { Services } from '@/types/services';

import { entitlementStore } from '../entitlementStore';
import {
  enqueueRemoteDeletions,
  flushRemoteDeletions,
  remoteDeletionStore,
} from '../remoteDeletionStore';
import { cancelUpload } from '../uploadStore';
import { extractScanIds, getStoredKeys, loadStoredData } from './loadStoredData';

const RETAINED_KEYS = [entitlementStore.key, remoteDeletionStore.key];

/** Works from the storage keys, not the loaded state, so that unreadable records go too. */
export async function deleteAllData({
  fileStorage,
  notifications,
  scanApi,
}: Services): Promise<void> {
  const keys = excludeItems(await getStoredKeys(), RETAINED_KEYS);
  const scanIds = extractScanIds(keys);

  await cancelUpload(scanIds);
  await fileStorage.deleteAllPhotos();
  await fileStorage.deleteTemporaryFiles();
  await enqueueRemoteDeletions(scanIds);
  await AsyncStorage.multiRemove(keys);
  await loadStoredData();
  void flushRemoteDeletions(scanApi);
  await notifications.dismissDeliveredReminders();
}
