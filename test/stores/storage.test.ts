import AsyncStorage from '@react-native-async-storage/async-storage';

import { loadStoredData } from '@/stores/actions/loadStoredData';
import { entitlementStore } from '@/stores/entitlementStore';
import { remoteDeletionStore } from '@/stores/remoteDeletionStore';
import { scanStore } from '@/stores/scanStore';
import { settingsStore } from '@/stores/settingsStore';
import { tickTrackStore } from '@/stores/tickTrackStore';

import VERSION_1_RECORDS from '../fixtures/storageVersion1.json';
import { buildScan } from '../support/factories';
import { fakeDevice } from '../support/fakeDevice';
import { seedData, simulateFullDisk } from '../support/testEnvironment';

const scan = buildScan();

test('every record of format version 1 opens whole', async () => {
  await AsyncStorage.multiSet(
    Object.entries(VERSION_1_RECORDS).map(([key, record]) => [key, JSON.stringify(record)]),
  );

  await loadStoredData();

  expect([
    ...scanStore.getItems(),
    ...tickTrackStore.getItems(),
    settingsStore.getValue(),
    entitlementStore.getValue(),
    remoteDeletionStore.getValue(),
  ]).toEqual(Object.values(VERSION_1_RECORDS).map(({ data }) => data));
});

test.each([
  ['truncated JSON', '{"formatVersion":1,"da'],
  ['an invalid field', JSON.stringify({ formatVersion: 1, data: { ...buildScan(), bodySite: 7 } })],
  ['a newer format version', JSON.stringify({ formatVersion: 2, data: buildScan() })],
])('a record with %s is skipped and left in storage', async (_, json) => {
  await seedData({ scans: [scan] });
  await AsyncStorage.setItem('weltwise:scan:unreadable', json);

  await loadStoredData();

  expect(scanStore.getItems()).toEqual([scan]);
  expect(await AsyncStorage.getItem('weltwise:scan:unreadable')).toBe(json);
});

test('loading takes one batched read', async () => {
  await seedData({ scans: [scan, buildScan(), buildScan()] });
  jest.mocked(AsyncStorage.multiGet).mockClear();

  await loadStoredData();

  expect(AsyncStorage.multiGet).toHaveBeenCalledTimes(1);
});

test('saving a scan writes only its own key', async () => {
  await seedData({ scans: [buildScan(), buildScan()] });

  await scanStore.saveItems([scan]);

  expect(AsyncStorage.multiSet).toHaveBeenLastCalledWith([
    [`weltwise:scan:${scan.id}`, expect.any(String)],
  ]);
});

test('a failed scan write rejects and restores the previous state', async () => {
  await seedData({ scans: [scan] });
  simulateFullDisk();

  await expect(scanStore.saveItems([{ ...scan, note: 'Unsaved' }, buildScan()])).rejects.toThrow();

  expect(scanStore.getItems()).toEqual([scan]);
});

test('a failed settings write rejects and restores the previous value', async () => {
  simulateFullDisk();

  await expect(settingsStore.saveChanges({ appearance: 'dark' })).rejects.toThrow();

  expect(settingsStore.getValue().appearance).toBe('system');
});

test.each([
  ['AU', { region: 'AU', emergencyNumber: '000', isEmergencyNumberConfirmed: true }],
  ['LK', { region: 'LK', emergencyNumber: '1990', isEmergencyNumberConfirmed: false }],
  [null, { region: '', emergencyNumber: '112', isEmergencyNumberConfirmed: false }],
])('the device region %s sets the default emergency number', async (regionCode, expected) => {
  fakeDevice.setState({ regionCode });

  await loadStoredData();

  expect(settingsStore.getValue()).toMatchObject(expected);
});
