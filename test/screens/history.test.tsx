import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { LIGHT_COLORS } from '@/constants/colors';
import { scanStore } from '@/stores/scanStore';

import {
  buildEntitlement,
  buildFollowUp,
  buildPendingScan,
  buildScan,
  buildSettings,
  buildTickResult,
  getTimestamp,
} from '../support/factories';
import { renderApp, restartApp } from '../support/renderApp';
import { server, services } from '../support/testEnvironment';
import {
  expectBanner,
  expectNoText,
  expectText,
  findControl,
  pressButtons,
  selectRadio,
} from '../support/userActions';

const feverScan = buildScan({
  createdAt: getTimestamp(-72),
  symptoms: ['fever'],
  personLabel: 'Maya',
});

describe('History', () => {
  test('the person filter hides other people’s scans', async () => {
    await renderApp({ scans: [feverScan, buildScan({}, buildTickResult())], url: '/history' });

    await selectRadio('Maya');

    await expectText('Likely flea');
    await expectNoText('Likely tick');
  });

  test('a person without scans has an empty state', async () => {
    await renderApp({
      scans: [feverScan],
      settings: buildSettings({ persons: ['Sam'] }),
      url: '/history',
    });

    await selectRadio('Sam');

    await expectText('No scans for this person yet');
  });

  test('a row shows the chain’s highest level with its reason and date', async () => {
    await renderApp({ scans: [feverScan, buildFollowUp(feverScan, 72)], url: '/history' });

    await expectText('See a doctor');
    await expectText('Fever · 11 Jun');
  });

  test('a pending row opens its retry state', async () => {
    await renderApp({
      scans: [buildPendingScan({ failure: { reason: 'timeout' } })],
      url: '/history',
    });

    await pressButtons(/^Not sent yet/, 'Retry');

    await expectText('Your result');
  });

  test('a long history mounts only its first rows', async () => {
    await renderApp({ scans: Array.from({ length: 300 }, () => buildScan()), url: '/history' });

    expect(screen.getAllByText('Likely flea').length).toBeLessThanOrEqual(10);
  });

  test('photos resolve against the current document directory', async () => {
    services.fileStorage.documentUri = 'file:///moved/';

    await renderApp({ scans: [feverScan], url: '/history' });

    expect(screen.getByLabelText('Photo of the mark').props.source).toMatchObject([
      { uri: `file:///moved/${feverScan.imageLocalUri}` },
    ]);
  });

  test('a photo that fails to load shows a placeholder', async () => {
    await renderApp({ scans: [feverScan], url: '/history' });

    await fireEvent(screen.getByLabelText('Photo of the mark'), 'error', { nativeEvent: {} });

    expect(screen.getByLabelText('Photo unavailable')).toBeOnTheScreen();
  });
});

test('Home lists only the last three scans', async () => {
  await renderApp({ scans: Array.from({ length: 5 }, () => buildScan()) });

  expect(screen.getAllByText('Likely flea')).toHaveLength(3);
});

describe('Scan detail', () => {
  const url = `/scan/${feverScan.id}`;

  test('a follow-up needs only a photo, and is linked to the first scan', async () => {
    await renderApp({ scans: [feverScan], url });

    await pressButtons('Add follow-up photo', 'Take photo', 'Submit');

    await expectText('Follow-up result');
    expect(scanStore.getItems()[1]).toMatchObject({
      parentScanId: feverScan.id,
      personLabel: 'Maya',
      hoursSinceNoticed: 78,
    });
  });

  test('a calm follow-up’s own result still shows the earlier warning', async () => {
    const followUp = buildFollowUp(feverScan, 72);

    await renderApp({ scans: [feverScan, followUp], url: `/scan/${followUp.id}/result` });

    await expectBanner('See a doctor today', LIGHT_COLORS.seeDoctorSoonSolid);
    await expectText('From the scan of 11 Jun');
  });

  test('a follow-up by a free user with no scans left opens the Paywall', async () => {
    await renderApp({
      scans: [feverScan],
      entitlement: buildEntitlement({ freeScansUsed: 1 }),
      url,
    });

    await pressButtons('Add follow-up photo', 'Take photo', 'Submit');

    await expectText('You’ve used your free scan');
  });

  test('after a clinician’s review, the later follow-up decides the banner', async () => {
    await renderApp({ scans: [feverScan, buildFollowUp(feverScan, 72)], url });

    await pressButtons('Mark as seen by a clinician', 'Yes, it was seen');

    await expectBanner('No warning signs reported', LIGHT_COLORS.selfCareSolid);
  });

  test('the reminder line is on the screen and on every follow-up', async () => {
    await renderApp({
      scans: [feverScan, buildFollowUp(feverScan, 24), buildFollowUp(feverScan, 72)],
      url,
    });

    expect(screen.getAllByText('Educational only – see a doctor to confirm')).toHaveLength(3);
  });

  test('any photo can be chosen for the comparison', async () => {
    await renderApp({
      scans: [feverScan, buildFollowUp(feverScan, 24), buildFollowUp(feverScan, 72)],
      url,
    });

    await pressButtons('11 Jun, change the left photo');
    await selectRadio(/^Day 1/);

    expect(await findControl('button', '12 Jun, change the left photo')).toBeOnTheScreen();
  });

  test('a failed server deletion is retried at the next launch', async () => {
    server.deleteReply = { status: 500 };
    await renderApp({ scans: [feverScan], url });
    await pressButtons('Delete', 'Delete scan');
    await waitFor(() => expect(server.deleteRequestIds).toHaveLength(1));

    await restartApp();

    await waitFor(() => expect(server.deleteRequestIds).toEqual([feverScan.id, feverScan.id]));
  });
});
