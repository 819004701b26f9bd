import AsyncStorage from '@react-native-async-storage/async-storage';

import { createScanApi } from '@/services/scanApi';
import { loadStoredData } from '@/stores/actions/loadStoredData';
import { resetDraft } from '@/stores/draftStore';
import { entitlementStore } from '@/stores/entitlementStore';
import { scanStore } from '@/stores/scanStore';
import { settingsStore } from '@/stores/settingsStore';
import { tickTrackStore } from '@/stores/tickTrackStore';
import { uploadStore } from '@/stores/uploadStore';

import { NOW } from './factories';
import { FakeServer } from './fakeServer';
import { createFakeFileStorage, createFakeNotifications, FakeDateInput } from './fakeServices';
import { createFakeBilling } from '../../dev/standIns/fakeBilling';

// Jest resolves axios to its React Native build, which has no transport under Node.
const nodeAxios = jest.requireActual('axios/dist/node/axios.cjs');

function createServices(baseUrl: string) {
  return {
    scanApi: createScanApi(baseUrl, nodeAxios.create({ adapter: 'http', proxy: false })),
    billing: createFakeBilling(),
    fileStorage: createFakeFileStorage(),
    notifications: createFakeNotifications(),
    detectFaces: jest.fn().mockResolvedValue([]),
    blurRegions: jest.fn().mockResolvedValue('blurred'),
    sharePdf: jest.fn().mockResolvedValue(undefined),
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
    DateInput: FakeDateInput,
  };
}

// Importing this module gives each test a new server, new services, empty stores and a clock at NOW.
export let server: FakeServer;
export let services: ReturnType<typeof createServices>;

const writeEntries = jest.mocked(AsyncStorage.multiSet).getMockImplementation();

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  jest.mocked(AsyncStorage.multiSet).mockImplementation(writeEntries);
  server = new FakeServer();
  services = createServices(await server.start());
  resetDraft();
  await loadStoredData();
});

afterEach(async () => {
  server.stop();
  await uploadStore.getState().activeUpload?.completion;
});

/** Writes data as an earlier run of the app would have left it. */
export async function seedData({
  scans = [],
  tracks = [],
  settings = undefined,
  entitlement = undefined,
}) {
  for (const scan of scans) services.fileStorage.photos.set(scan.imageLocalUri, 'seeded photo');
  await scanStore.saveItems(scans);
  await tickTrackStore.saveItems(tracks);
  if (settings) await settingsStore.saveChanges(settings);
  if (entitlement) await entitlementStore.saveChanges(entitlement);
}

/** Makes every later AsyncStorage write in the test fail. */
export function simulateFullDisk() {
  jest.mocked(AsyncStorage.multiSet).mockRejectedValue(new Error('SQLITE_FULL'));
}

export function getOnlyScan() {
  expect(scanStore.getItems()).toHaveLength(1);
  return scanStore.getItems()[0];
}

export function getFreeScansUsed() {
  return entitlementStore.getValue().freeScansUsed;
}
