import { registerRootComponent } from 'expo';
import { openSettings } from 'expo-linking';

import { AppRoot } from '@/AppRoot';
import { NativeDateInput } from '@/components/ui/NativeDateInput';
import { parseApiUrl } from '@/services/apiUrl';
import { blurRegions } from '@/services/faceBlur';
import { detectFaces } from '@/services/faceDetection';
import { createFileStorage } from '@/services/fileStorage';
import { createNotifications } from '@/services/notifications';
import { sharePdf } from '@/services/pdfSharing';
import { createScanApi } from '@/services/scanApi';
import { storeBilling } from '@/services/storeBilling';
import type { Services } from '@/types/services';

import { excludeFromBackup } from './modules/backup-exclusion';

const services: Services = {
  scanApi: createScanApi(parseApiUrl(process.env.EXPO_PUBLIC_API_URL)),
  billing: storeBilling,
  fileStorage: createFileStorage({ excludeFromBackup }),
  notifications: createNotifications(),
  detectFaces,
  blurRegions,
  sharePdf,
  openSystemSettings: openSettings,
  DateInput: NativeDateInput,
};

registerRootComponent(() => <AppRoot services={services} />);
