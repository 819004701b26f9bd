import { exportReport } from '@/services/report/exportReport';

import {
  buildFeverTrack,
  buildFollowUp,
  buildMeasurement,
  buildScan,
  buildSettings,
  NOW,
} from '../support/factories';
import { seedData, services } from '../support/testEnvironment';

async function exportChain(chain, settings = buildSettings(), tracks = []) {
  await exportReport(services, { chain, tracks, settings, now: NOW });
  return services.sharePdf.mock.calls[0][0];
}

test.each([
  ['the photo', `src="data:image/jpeg;base64,${btoa('seeded photo')}"`],
  ['the date', '14 Jun 2027, 12:00'],
  ['the person', 'Maya'],
  ['the answers', 'Itch, Fever'],
  ['the triage', 'See a doctor today'],
  ['the reason', 'Fever after a bite needs a same-day check'],
  ['the ranking', '<li>Flea 62%</li><li>Bedbug 19%</li>'],
  ['the model version', 'test-model'],
  ['the size', 'about 4.5 cm (1.8 in)'],
  ['the reminder', 'Educational only – see a doctor to confirm'],
])('the report has %s', async (_, expectedText) => {
  const scan = buildScan({
    personLabel: 'Maya',
    symptoms: ['itch', 'fever'],
    measurement: buildMeasurement(45),
  });
  await seedData({ scans: [scan] });

  expect((await exportChain([scan])).html).toContain(expectedText);
});

test.each(['personLabel', 'note'])('markup in the %s stays text', async (field) => {
  const { html } = await exportChain([buildScan({ [field]: '<script>"x"</script> {{reminder}}' })]);

  expect(html).toContain('&lt;script&gt;&quot;x&quot;&lt;&#x2F;script&gt; {{reminder}}');
});

test('the report’s headline is the highest level in the chain', async () => {
  const scan = buildScan({ symptoms: ['fever'] });

  const { html } = await exportChain([scan, buildFollowUp(scan, 24)]);

  expect(html).toContain('<h2>See a doctor today</h2>');
});

test('a second measurement adds the chart to the report', async () => {
  const scan = buildScan({ measurement: buildMeasurement(10) });

  const { html } = await exportChain([
    scan,
    buildFollowUp(scan, 24, { measurement: buildMeasurement(12) }),
  ]);

  expect(html).toMatch(/<svg[^]*1\.0 cm[^]*1\.2 cm[^]*<\/svg>/);
});

test('a missing photo is noted and does not stop the export', async () => {
  expect((await exportChain([buildScan()])).html).toContain('Photo unavailable');
});

test('the file name has the date and no person', async () => {
  const { fileName } = await exportChain([buildScan({ personLabel: '../Maya' })]);

  expect(fileName).toBe('Weltwise-report-2027-06-14.pdf');
});

test.each([
  ['US', 'letter'],
  ['DE', 'a4'],
])('the region %s prints on %s paper', async (region, expected) => {
  expect((await exportChain([buildScan()], buildSettings({ region }))).paperSize).toBe(expected);
});

test('a green report names the person’s open tick warning', async () => {
  const { html } = await exportChain([buildScan()], buildSettings(), [buildFeverTrack()]);

  expect(html).toContain('A tick warning is still open');
});
