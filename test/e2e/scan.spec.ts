import { getPhotoPath } from './support/AppDriver';
import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.completeOnboarding());

test('a photo gets percentages, a triage banner and the reminder from the real model', async ({
  app,
}) => {
  await app.submitScan();

  await expect(app.getText(/^\d{1,3}%$/)).toBeVisible();
  await expect(
    app.getControl('heading', /No warning signs reported|See a doctor soon/),
  ).toBeVisible();
  await expect(app.getText('Educational only – see a doctor to confirm')).toBeVisible();
});

for (const [fileName, hint] of [
  ['blurry.jpg', 'A little blurry.'],
  ['dark.jpg', 'A little too dark.'],
]) {
  test(`the real server refuses ${fileName} without using the free scan`, async ({ app }) => {
    await app.submitScan({ file: getPhotoPath(fileName) });

    await expect(app.getText(hint)).toBeVisible();
    await expect(app.getText('Your free scan has not been used.')).toBeVisible();
  });
}

test('a swipe deletes a scan from History and from the server', async ({ app, page }) => {
  await app.useFreeScan();
  await app.openTab('History');
  await app.waitForText('1 saved scan');
  const deletionPromise = page.waitForResponse(
    (response) => response.request().method() === 'DELETE',
  );

  await app.dragElement(app.getControl('button', /Today · Me/), { x: -120, y: 0 });
  await app.pressButtons('Delete', 'Delete scan');

  await expect(app.getText('Your saved scans appear here')).toBeVisible();
  expect((await deletionPromise).status()).toBe(204);
});

test('a purchase after the free scan leads to the waiting scan’s result', async ({ app }) => {
  await app.useFreeScan();
  await app.submitScan({ checkboxes: ['Fever'] });

  await app.pressButtons('Subscribe for $29.99 a year');

  await expect(app.getText('Your result')).toBeVisible();
  await expect(app.getControl('heading', 'See a doctor today')).toBeVisible();
});

test('a second tap where Submit was does not cancel the upload', async ({ app, page }) => {
  await app.stubUpload();
  await app.answerQuestions();
  await app.pressButtons('Submit');
  await app.waitForText('closer look');

  await page.mouse.down();
  await page.mouse.up();

  await expect(app.getControl('button', 'Cancel')).toBeVisible();
});

test('a tap on the body map selects that site', async ({ app }) => {
  await app.openQuestions();

  await app
    .getText(/^front$/)
    .locator('..')
    .click({ position: { x: 110, y: 142 } });

  await expect(app.getControl('radio', 'Hand')).toBeChecked();
});
