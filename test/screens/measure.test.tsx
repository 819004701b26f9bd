import { screen } from '@testing-library/react-native';

import {
  buildFollowUp,
  buildMeasurement,
  buildScan,
  buildSettings,
  buildTickResult,
  buildTickTrack,
} from '../support/factories';
import { renderApp } from '../support/renderApp';
import { getFreeScansUsed, getOnlyScan, server } from '../support/testEnvironment';
import { expectText, fillField, pressButtons, selectRadio } from '../support/userActions';

const scan = buildScan({}, buildTickResult());

async function openMeasure(options = {}) {
  await renderApp({ scans: [scan], url: `/scan/${scan.id}/result`, ...options });
  await pressButtons(/^Measure,/);
}

/** Leaves the mark's circle 1.5 times as wide as the coin's. */
async function fitCircles() {
  await pressButtons('Coin circle larger', 'Coin circle smaller');
  await selectRadio('2. Mark');
  await pressButtons('Mark circle larger', 'Mark circle smaller');
}

async function enterWidth(widthText: string) {
  await selectRadio('Something else');
  await fillField('Width of the object', widthText);
}

test('a measurement is stored on the scan without a request or a used scan', async () => {
  await openMeasure();
  await fitCircles();

  await pressButtons('Save measurement');

  await expectText('The mark is about 3.6 cm (1.4 in) across');
  expect([server.uploads.length, getFreeScansUsed()]).toEqual([0, 0]);
});

test('a measurement with untouched circles is refused', async () => {
  await openMeasure();

  await pressButtons('Save measurement');

  await expectText(/Fit both circles first/);
  expect(getOnlyScan().measurement).toBeUndefined();
});

test('a measurement with a width of zero is refused', async () => {
  await openMeasure();
  await fitCircles();
  await enterWidth('0');

  await pressButtons('Save measurement');

  await expectText(/enter a width from 5 to 300 mm/);
  expect(getOnlyScan().measurement).toBeUndefined();
});

test('a region without listed coins asks for the measurement object’s width', async () => {
  await openMeasure({ settings: buildSettings({ region: 'JP' }) });

  expect(screen.getByLabelText('Width of the object')).toBeOnTheScreen();
});

test.each([
  [
    'a tick track',
    { scans: [buildScan({ id: scan.id })], tracks: [buildTickTrack({ scanId: scan.id })] },
  ],
  ['a tick result', {}],
])('a measurement of 5 cm on %s turns amber and shows the bullseye card', async (_, storedData) => {
  await openMeasure(storedData);
  await fitCircles();
  await enterWidth('34');

  await pressButtons('Save measurement');

  await expectText('See a doctor soon');
  await expectText('Bullseye ring');
});

test('starting a tick track applies the 5 cm rule to an existing measurement', async () => {
  const measuredScan = { ...scan, measurement: buildMeasurement(60) };
  await renderApp({ scans: [measuredScan], url: `/scan/${scan.id}/result` });

  await pressButtons('Track a tick bite', 'Start tracking');

  await expectText('Bullseye ring');
});

test('a measurement can be removed', async () => {
  await openMeasure({ scans: [{ ...scan, measurement: buildMeasurement(20) }] });

  await pressButtons('Remove measurement', 'Remove');

  await expectText('Use a coin in the photo to get its size');
});

test.each(['Scan detail', 'the tick track'])(
  'two measurements show a chart on %s',
  async (screenName) => {
    const track = buildTickTrack({ scanId: scan.id });
    const scans = [
      { ...scan, measurement: buildMeasurement(20) },
      buildFollowUp(scan, 24, { measurement: buildMeasurement(22) }),
    ];

    await renderApp({
      scans,
      tracks: [track],
      url: screenName === 'Scan detail' ? `/scan/${scan.id}` : `/tracks/${track.id}`,
    });

    expect(
      screen.getByLabelText('Size chart: 2.0 cm on 14 Jun, 2.2 cm on 15 Jun'),
    ).toBeOnTheScreen();
  },
);
