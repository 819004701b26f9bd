import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  buildCulprits,
  buildScan,
  buildScanResult,
  buildSettings,
  buildTickResult,
} from '../support/factories';
import { advanceTime, renderApp } from '../support/renderApp';
import { services } from '../support/testEnvironment';
import { expectText, pressButtons, submitScan } from '../support/userActions';

function renderResult(scan, options = {}) {
  return renderApp({ scans: [scan], url: `/scan/${scan.id}/result`, ...options });
}

test('the triage is announced to screen readers', async () => {
  await renderResult(buildScan({ symptoms: ['fever'] }));

  await advanceTime(1000);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('See a doctor today');
});

test('a culprit’s first aid link opens its own article', async () => {
  await renderResult(buildScan());

  await pressButtons('First aid: Chigger');

  expect(await screen.findByRole('heading', { name: 'Chigger' })).toBeOnTheScreen();
});

test('Compare sets another culprit beside the next-ranked causes', async () => {
  const culprits = buildCulprits({ spider: 0.5, ant: 0.3, bee_wasp: 0.1 });
  await renderResult(buildScan({}, buildScanResult({ culprits })));

  await pressButtons('Compare: Spider');

  await expectText('Pattern');
  for (const title of ['Spider', 'Ant', 'Bee or wasp']) await expectText(title);
});

test.each([
  ['US', 'Grip at skin level', 'Freeze it where it is'],
  ['AU', 'Freeze it where it is', 'Grip at skin level'],
])('a tick result in %s shows only that region’s removal steps', async (region, shown, hidden) => {
  await renderResult(buildScan({}, buildTickResult()), { settings: buildSettings({ region }) });

  await expectText(shown);
  expect(screen.queryByText(hidden)).toBeNull();
});

test('Export PDF shares the report', async () => {
  await renderResult(buildScan());

  await pressButtons('Export PDF');

  expect(services.sharePdf.mock.calls[0][0].html).toContain('Flea 62%');
});

test('a failed export shows a message', async () => {
  services.sharePdf.mockRejectedValue(new Error('No space'));
  await renderResult(buildScan());

  await pressButtons('Export PDF');

  await expectText('The PDF couldn’t be made. Please try again.');
});

test('Delete returns to Home and does not refund the free scan', async () => {
  await renderApp();
  await submitScan();

  await pressButtons('Delete', 'Delete scan');

  await expectText('No scans yet – photograph a bite to start');
  await expectText('0 free scans');
});

test.each([
  ['spider', /Call a doctor or poison center now/],
  ['tick', /whether you need preventive treatment/],
])('a green %s result names the cases that still need care', async (culpritCode, expectedText) => {
  const culprits = buildCulprits({ [culpritCode]: 0.8 });

  await renderResult(buildScan({}, buildScanResult({ culprits })));

  await expectText(expectedText);
});
