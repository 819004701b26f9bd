import Toast from 'react-native-toast-message';

import type { Services } from '@/types/services';

import { BrowserDateInput } from './BrowserDateInput';
import { createBrowserFileStorage } from './browserFileStorage';
import { createBrowserNotifications } from './browserNotifications';
import { blurRegionsOnCanvas } from './canvasBlur';
import { downloadReport } from './downloadReport';
import { detectFakeFaces } from '../fakeFaceDetector';

export async function createBrowserServices(): Promise<Omit<Services, 'scanApi' | 'billing'>> {
  return {
    fileStorage: await createBrowserFileStorage(),
    notifications: createBrowserNotifications(),
    detectFaces: detectFakeFaces,
    blurRegions: blurRegionsOnCanvas,
    sharePdf: downloadReport,
    async openSystemSettings() {
      Toast.show({ type: 'info', text1: 'A phone opens its settings for Weltwise here' });
    },
    DateInput: BrowserDateInput,
  };
}
