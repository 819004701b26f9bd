import { isRunningInExpoGo } from 'expo';
import { openSettings } from 'expo-linking';

import { NativeDateInput } from '@/components/ui/NativeDateInput';
import { blurRegions } from '@/services/faceBlur';
import { createFileStorage } from '@/services/fileStorage';
import { createNotifications } from '@/services/notifications';
import { sharePdf } from '@/services/pdfSharing';
import type { Services } from '@/types/services';

import { detectFakeFaces } from './standIns/fakeFaceDetector';

/** Expo Go contains neither the face detector nor the local modules, and their imports throw. */
async function loadPhotoServices(): Promise<Pick<Services, 'detectFaces' | 'fileStorage'>> {
  if (isRunningInExpoGo()) {
    return {
      detectFaces: detectFakeFaces,
      fileStorage: createFileStorage({ excludeFromBackup: () => {} }),
    };
  }
  const { detectFaces } = await import('@/services/faceDetection');
  const { excludeFromBackup } = await import('../modules/backup-exclusion');
  return { detectFaces, fileStorage: createFileStorage({ excludeFromBackup }) };
}

export async function createNativeServices(): Promise<Omit<Services, 'scanApi' | 'billing'>> {
  return {
    ...(await loadPhotoServices()),
    notifications: createNotifications(),
    blurRegions,
    sharePdf,
    openSystemSettings: openSettings,
    DateInput: NativeDateInput,
  };
}
