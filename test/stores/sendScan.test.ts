import { deleteScan } from '@/stores/actions/deleteScan';
import { loadStoredData } from '@/stores/actions/loadStoredData';
import { sendScan } from '@/stores/actions/sendScan';
import { entitlementStore } from '@/stores/entitlementStore';
import { scanStore } from '@/stores/scanStore';
import { cancelUpload } from '@/stores/uploadStore';

import {
  buildErrorResponse,
  buildPendingScan,
  buildPoorResult,
  buildScanResult,
  buildSubscription,
  getTimestamp,
} from '../support/factories';
import { fakeDevice } from '../support/fakeDevice';
import {
  getFreeScansUsed,
  getOnlyScan,
  seedData,
  server,
  services,
  simulateFullDisk,
} from '../support/testEnvironment';

const scan = buildPendingScan({
  symptoms: ['itch', 'pain'],
  warningSigns: ['crusting'],
  personLabel: 'Maya',
  note: 'A private note',
});

beforeEach(() => seedData({ scans: [scan] }));

async function startDelayedUpload() {
  server.uploadReply = { body: buildScanResult(), isDelayed: true };
  const completion = sendScan(services, scan.id);
  await server.waitForUpload();
  return { completion };
}

test('the upload holds the answers and ids, and no name, note or warning sign', async () => {
  await sendScan(services, scan.id);

  expect([...server.uploads[0].entries()]).toEqual([
    ['image', expect.anything()],
    ['scanId', scan.id],
    ['customerId', entitlementStore.getValue().customerId],
    ['bodySite', 'arm'],
    ['hoursSinceNoticed', '6'],
    ['symptoms', 'itch'],
    ['symptoms', 'pain'],
  ]);
});

test('a finished scan and its count survive a restart', async () => {
  await sendScan(services, scan.id);

  await loadStoredData();

  expect(getOnlyScan()).toMatchObject({ status: 'done', modelVersion: 'test-model' });
  expect(getFreeScansUsed()).toBe(1);
});

test.each([
  ['a 500', { status: 500 }, 'pending', 'server_error'],
  ['a captive portal page', { body: '<html>Sign in</html>' }, 'pending', 'network_error'],
  ['unrelated JSON', { body: '{"ok":true}' }, 'pending', 'network_error'],
  [
    'a field error',
    { status: 400, body: buildErrorResponse('invalid_field', 'bodySite') },
    'failed',
    'request_rejected',
  ],
  [
    'an image error',
    { status: 400, body: buildErrorResponse('invalid_image', 'image') },
    'failed',
    'invalid_image',
  ],
  ['a 404 with no body', { status: 404 }, 'failed', 'request_rejected'],
  ['a 413', { status: 413 }, 'failed', 'invalid_image'],
  ['poor quality', { body: buildPoorResult('dark') }, 'failed', 'dark'],
])('%s is recorded and not counted', async (_, reply, status, reason) => {
  server.uploadReply = reply;

  await sendScan(services, scan.id);

  expect(getOnlyScan()).toMatchObject({ status, failure: { reason } });
  expect(getFreeScansUsed()).toBe(0);
});

test('an unreachable server leaves the scan pending', async () => {
  server.stop();

  await sendScan(services, scan.id);

  expect(getOnlyScan()).toMatchObject({ status: 'pending', failure: { reason: 'network_error' } });
});

test('an unknown reason from the server keeps its level', async () => {
  server.uploadReply = {
    body: buildScanResult({ triage: 'emergency', triageReasons: ['new_rule'] }),
  };

  await sendScan(services, scan.id);

  expect(getOnlyScan()).toMatchObject({ status: 'done', triage: 'emergency' });
});

test('nothing is sent while offline', async () => {
  fakeDevice.setState({ isConnected: false });

  await sendScan(services, scan.id);

  expect(getOnlyScan()).toMatchObject({ status: 'pending', failure: { reason: 'offline' } });
  expect(server.uploads).toHaveLength(0);
});

test('a missing photo fails without a request', async () => {
  services.fileStorage.photos.clear();

  await sendScan(services, scan.id);

  expect(getOnlyScan().failure).toEqual({ reason: 'photo_missing' });
});

test('a retry after a restart sends the same scan id and customer id', async () => {
  server.uploadReply = { status: 500 };
  await sendScan(services, scan.id);
  await loadStoredData();

  await sendScan(services, scan.id);

  const [firstIds, secondIds] = server.uploads.map((form) => [
    form.get('scanId'),
    form.get('customerId'),
  ]);
  expect(secondIds).toEqual(firstIds);
});

describe('races', () => {
  test('repeated calls upload and count once', async () => {
    await Promise.all([sendScan(services, scan.id), sendScan(services, scan.id)]);
    await sendScan(services, scan.id);

    expect(server.uploads).toHaveLength(1);
    expect(getFreeScansUsed()).toBe(1);
  });

  test('the upload is still running just before 30 seconds', async () => {
    await startDelayedUpload();

    await jest.advanceTimersByTimeAsync(29_999);

    expect(getOnlyScan().status).toBe('analyzing');
  });

  test('a reply after the timeout is ignored', async () => {
    const { completion } = await startDelayedUpload();
    jest.advanceTimersByTime(30_000);

    server.releaseReplies();
    await completion;

    expect(getOnlyScan()).toMatchObject({ status: 'pending', failure: { reason: 'timeout' } });
    expect(getFreeScansUsed()).toBe(0);
  });

  test('a cancelled upload returns to pending, uncounted', async () => {
    await startDelayedUpload();

    await cancelUpload([scan.id]);

    expect(getOnlyScan()).toMatchObject({ status: 'pending', failure: null });
    expect(getFreeScansUsed()).toBe(0);
  });

  test('a scan deleted during its upload is neither restored nor counted', async () => {
    const { completion } = await startDelayedUpload();

    await deleteScan(services, scan.id);
    server.releaseReplies();
    await completion;
    await loadStoredData();

    expect(scanStore.getItems()).toEqual([]);
    expect(getFreeScansUsed()).toBe(0);
  });

  test('a scan that was analyzing at a restart is pending', async () => {
    await startDelayedUpload();

    await loadStoredData();

    expect(getOnlyScan().status).toBe('pending');
  });

  test.each(['one after the other', 'at the same time'])(
    'of two pending scans sent %s, one gets the free scan',
    async (timing) => {
      const otherScan = buildPendingScan();
      await seedData({ scans: [otherScan] });

      const firstCompletion = sendScan(services, scan.id);
      if (timing === 'one after the other') await firstCompletion;
      await Promise.all([firstCompletion, sendScan(services, otherScan.id)]);

      expect(
        scanStore
          .getItems()
          .map(({ status }) => status)
          .sort(),
      ).toEqual(['done', 'pending']);
      expect(getFreeScansUsed()).toBe(1);
    },
  );

  test('a disk that fills during the upload leaves the scan pending, uncounted', async () => {
    const { completion } = await startDelayedUpload();
    simulateFullDisk();

    server.releaseReplies();
    await completion;

    expect(getOnlyScan()).toMatchObject({
      status: 'pending',
      failure: { reason: 'storage_error' },
    });
    expect(getFreeScansUsed()).toBe(0);
  });
});

describe('subscribers', () => {
  test('a subscriber’s scan leaves the free scan unused', async () => {
    await seedData({ entitlement: buildSubscription({ freeScansUsed: 0 }) });

    await sendScan(services, scan.id);

    expect(getOnlyScan().status).toBe('done');
    expect(getFreeScansUsed()).toBe(0);
  });

  test('a stale subscription is rechecked with the store before sending', async () => {
    await services.billing.purchase('annual');
    await seedData({ entitlement: buildSubscription({ checkedAt: getTimestamp(-73) }) });

    await sendScan(services, scan.id);

    expect(getOnlyScan().status).toBe('done');
  });
});
