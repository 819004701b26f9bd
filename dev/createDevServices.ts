import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createScanApi } from '@/services/scanApi';
import type { Services } from '@/types/services';

import { createBrowserServices } from './standIns/browser/browserServices';
import { createFakeBilling, type FakeBilling } from './standIns/fakeBilling';

const API_PORT = 8000;

export interface DevServices extends Services {
  billing: FakeBilling;
}

/** Returns the host name of the computer that serves the bundle, which also runs the API. */
function getBundlerHostname(): string {
  if (Platform.OS === 'web') return window.location.hostname;
  return new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
}

export async function createDevServices(): Promise<DevServices> {
  // The import is dynamic because the phone's adapters cannot be loaded in a browser.
  const platformServices =
    Platform.OS === 'web'
      ? await createBrowserServices()
      : await (await import('./createNativeServices')).createNativeServices();
  const baseUrl = process.env.EXPO_PUBLIC_API_URL || `http://${getBundlerHostname()}:${API_PORT}`;

  return { ...platformServices, scanApi: createScanApi(baseUrl), billing: createFakeBilling() };
}
