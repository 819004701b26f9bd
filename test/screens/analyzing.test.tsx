import { screen, waitFor } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildPendingScan,
  buildPoorResult,
  buildScanResult,
  getTimestamp,
} from '../support/factories';
import { fakeDevice } from '../support/fakeDevice';
import { renderApp, setConnected } from '../support/renderApp';
import { getOnlyScan, server } from '../support/testEnvironment';
import { expectText, pressButtons, submitScan, toggleCheckbox } from '../support/userActions';

function buildOfflineScan(ageHours: number) {
  return buildPendingScan({ createdAt: getTimestamp(-ageHours), failure: { reason: 'offline' } });
}

test('progress follows the stages that the server sends', async () => {
  server.uploadReply = { isDelayed: true };
  await renderApp();
  await submitScan();
  await waitFor(() => expect(server.countSockets()).toBe(1));
  expect(screen.getByLabelText('Ranking likely causes, waiting')).toBeOnTheScreen();

  server.sendEvent({ stage: 'analyzing' });

  expect(await screen.findByLabelText('Ranking likely causes, in progress')).toBeOnTheScreen();
});

test('Cancel returns to Home with the scan saved and the free scan unused', async () => {
  server.uploadReply = { isDelayed: true };
  await renderApp();
  await submitScan();

  await pressButtons('Cancel');

  await expectText('Not sent yet');
  await expectText('1 free scan');
});

test('Retry completes a scan after a server error', async () => {
  server.uploadReply = { status: 500 };
  await renderApp();
  await submitScan();
  await expectText(/We hit a problem/);
  server.uploadReply = { body: buildScanResult() };

  await pressButtons('Retry');

  await expectText('Your result');
});

test('a refused scan keeps its photo and answers for another try', async () => {
  server.uploadReply = { status: 409, body: buildErrorResponse('scan_id_conflict', 'scanId') };
  await renderApp();
  await submitScan();
  await expectText(/That didn’t go through/);
  server.uploadReply = { body: buildScanResult() };

  await pressButtons('Review and retry', 'Submit');

  await expectText('Your result');
});

test('a rate limit says how long to wait', async () => {
  server.uploadReply = { status: 429, headers: { 'retry-after': '720' } };
  await renderApp();

  await submitScan();

  await expectText(/Try again in about 12 minutes/);
});

test.each([
  ['pending', { status: 500 }],
  ['failed', { status: 400, body: buildErrorResponse('invalid_field') }],
  ['retake', { body: buildPoorResult('dark') }],
])('amber advice stays visible in the %s state', async (_, reply) => {
  server.uploadReply = reply;
  await renderApp();

  await submitScan(['Fever']);

  await expectText('Your scan');
  await expectText('See a doctor today');
});

test('a returning connection asks before sending an offline scan', async () => {
  fakeDevice.setState({ isConnected: false });
  await renderApp();
  await submitScan();
  await expectText(/You’re offline/);
  await pressButtons('Back');

  await setConnected(true);

  await expectText('You’re back online');
  expect(server.uploads).toHaveLength(0);
});

test('an offline scan is sent with advanced hours and updated symptoms', async () => {
  await renderApp({ scans: [buildOfflineScan(30)] });
  await pressButtons(/^Review and send/);
  await toggleCheckbox('Fever');

  await pressButtons('Submit');

  await expectText('Your result');
  expect(getOnlyScan()).toMatchObject({ hoursSinceNoticed: 36, symptoms: ['itch', 'fever'] });
});

test('the second of two offline scans meets the Paywall', async () => {
  await renderApp({ scans: [buildOfflineScan(2), buildOfflineScan(3)] });
  await pressButtons(/^Review and send/, 'Submit', 'Save');

  await pressButtons(/^Review and send/, 'Submit');

  await expectText('You’ve used your free scan');
  expect(server.uploads).toHaveLength(1);
});

test('the send prompt waits until the Emergency sheet is dismissed', async () => {
  fakeDevice.setState({ isConnected: false });
  await renderApp({ scans: [buildOfflineScan(2)] });
  await pressButtons('Severe reaction? Get help now');

  await setConnected(true);

  expect(screen.queryByText('You’re back online', { includeHiddenElements: true })).toBeNull();
  await pressButtons('Dismiss');
  await expectText('You’re back online');
});
