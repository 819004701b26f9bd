import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { deleteAllData } from '@/stores/actions/deleteAllData';
import { deleteScan } from '@/stores/actions/deleteScan';
import { loadStoredData } from '@/stores/actions/loadStoredData';
import { entitlementStore } from '@/stores/entitlementStore';
import {
  enqueueRemoteDeletions,
  flushRemoteDeletions,
  remoteDeletionStore,
} from '@/stores/remoteDeletionStore';
import { scanStore } from '@/stores/scanStore';
import { tickTrackStore } from '@/stores/tickTrackStore';

import {
  buildFollowUp,
  buildPendingScan,
  buildScan,
  buildSettings,
  buildSubscription,
  buildTickTrack,
} from '../support/factories';
import { seedData, server, services } from '../support/testEnvironment';

const scan = buildScan();
const followUp = buildFollowUp(scan, 24);
const otherScan = buildScan();
const entitlement = buildSubscription();

beforeEach(() =>
  seedData({
    scans: [scan, followUp, otherScan],
    tracks: [buildTickTrack({ scanId: scan.id })],
    settings: buildSettings({ persons: ['Maya'] }),
    entitlement,
  }),
);

describe('deleting a scan', () => {
  test('removes its record and its follow-ups from storage', async () => {
    await deleteScan(services, scan.id);

    await loadStoredData();
    expect(scanStore.getItems()).toEqual([otherScan]);
  });

  test('removes its photos, temporary copies and exported PDFs', async () => {
    await deleteScan(services, scan.id);

    expect([...services.fileStorage.photos.keys()]).toEqual([otherScan.imageLocalUri]);
    expect(services.fileStorage.deleteTemporaryFiles).toHaveBeenCalled();
  });

  test('removes its tick track', async () => {
    await deleteScan(services, scan.id);

    expect(tickTrackStore.getItems()).toEqual([]);
  });

  test('asks the server to delete each image', async () => {
    await deleteScan(services, scan.id);

    await waitFor(() => expect(server.deleteRequestIds).toEqual([scan.id, followUp.id]));
  });

  test('that is a follow-up keeps the first scan and its track', async () => {
    await deleteScan(services, followUp.id);

    expect(scanStore.getItems()).toEqual([scan, otherScan]);
    expect(tickTrackStore.getItems()).toHaveLength(1);
  });

  test('that has no result keeps the tick track it was added to', async () => {
    const unsentScan = buildPendingScan();
    const track = buildTickTrack({ scanId: unsentScan.id });
    await seedData({ scans: [unsentScan], tracks: [track] });

    await deleteScan(services, unsentScan.id);

    expect(tickTrackStore.getItem(track.id)).toEqual({ ...track, scanId: null });
  });

  test('that was never uploaded queues no request', async () => {
    const unsentScan = buildPendingScan();
    await seedData({ scans: [unsentScan] });

    await deleteScan(services, unsentScan.id);

    expect(remoteDeletionStore.getValue().scanIds).toEqual([]);
  });
});

test.each([
  ['a 204 dequeues it', { status: 204 }, []],
  ['a 500 keeps it queued', { status: 500 }, [scan.id]],
  ['a captive portal page keeps it queued', { body: '<html>Sign in</html>' }, [scan.id]],
])('for a queued remote deletion, %s', async (_, reply, expectedIds) => {
  server.deleteReply = reply;
  await enqueueRemoteDeletions([scan.id]);

  await flushRemoteDeletions(services.scanApi);

  await loadStoredData();
  expect(remoteDeletionStore.getValue().scanIds).toEqual(expectedIds);
});

describe('deleting all data', () => {
  test('leaves only the entitlement and the remote deletion queue, even of corrupt records', async () => {
    await AsyncStorage.setItem('weltwise:scan:corrupt', '{');

    await deleteAllData(services);

    expect(await AsyncStorage.getAllKeys()).toEqual([
      'weltwise:entitlement',
      'weltwise:remoteDeletions',
    ]);
  });

  test('removes every photo', async () => {
    await deleteAllData(services);

    expect(services.fileStorage.photos.size).toBe(0);
  });

  test('keeps the plan and the free-scan count', async () => {
    await deleteAllData(services);

    expect(entitlementStore.getValue()).toEqual(entitlement);
  });

  test('keeps remote deletions queued while the server is down', async () => {
    server.stop();

    await deleteAllData(services);

    expect(remoteDeletionStore.getValue().scanIds).toEqual([scan.id, followUp.id, otherScan.id]);
  });
});
