import type { Page } from '@playwright/test';

import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { buildScanResult } from '../support/factories';

const QUARTER_WIDTH_MM = 24.26;
const MARK_WIDTH_MM = 45;
const PIXELS_PER_MM = 6;
const COIN = { x: 170, y: 560, diameter: QUARTER_WIDTH_MM * PIXELS_PER_MM, color: 'silver' };
const MARK = { x: 540, y: 300, diameter: MARK_WIDTH_MM * PIXELS_PER_MM, color: 'indianred' };

async function renderPhoto(page: Page, imageSize) {
  const dataUrl = await page.evaluate(
    ([size, circles]) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d');
      context.fillStyle = 'tan';
      context.fillRect(0, 0, size.width, size.height);
      for (const { x, y, diameter, color } of circles) {
        context.fillStyle = color;
        context.beginPath();
        context.arc(x, y, diameter / 2, 0, 2 * Math.PI);
        context.fill();
      }
      return canvas.toDataURL('image/jpeg');
    },
    [imageSize, [COIN, MARK]],
  );
  return {
    name: 'mark.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  };
}

async function getCircle(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2, diameter: width };
}

/** Drags the circle and its handle until, on screen, it covers `target` in the photo. */
async function fitCircle(app: AppDriver, label: string, target, imageSize) {
  const photo = await app.getControl('img', 'Photo of the mark').boundingBox();
  const scale = photo.width / imageSize.width;
  const circleLocator = app.getControl('img', `${label} circle`);
  const handleLocator = app.getControl('img', `${label} resize handle`);

  const start = await getCircle(circleLocator);
  await app.dragElement(circleLocator, {
    x: photo.x + target.x * scale - start.x,
    y: photo.y + target.y * scale - start.y,
  });

  const circle = await getCircle(circleLocator);
  const handle = await getCircle(handleLocator);
  const step = ((target.diameter * scale - circle.diameter) / 2) * Math.SQRT1_2;
  await app.dragElement(handleLocator, {
    x: step * Math.sign(handle.x - circle.x),
    y: step * Math.sign(handle.y - circle.y),
  });
}

for (const [name, imageSize, viewport] of [
  ['landscape photo on a large phone', { width: 1024, height: 768 }, { width: 430, height: 932 }],
  ['portrait photo on a small phone', { width: 768, height: 1024 }, { width: 360, height: 720 }],
] as const) {
  test(`a measurement of a ${name} is within 5% of the true size`, async ({ app, page }) => {
    await page.setViewportSize(viewport);
    await app.completeOnboarding();
    await app.stubUpload({ json: buildScanResult() });
    await app.submitScan({ file: await renderPhoto(page, imageSize) });
    await app.pressButtons(/^Measure,/);
    await app.waitForText('Fit both circles');

    await fitCircle(app, 'Coin', COIN, imageSize);
    await fitCircle(app, 'Mark', MARK, imageSize);
    await app.pressButtons('Save measurement');

    const sentence = await app.getText(/The mark is about/).textContent();
    const measuredWidthMm = 10 * Number(sentence.match(/([\d.]+) cm/)[1]);
    expect(Math.abs(measuredWidthMm / MARK_WIDTH_MM - 1)).toBeLessThanOrEqual(0.05);
  });
}
