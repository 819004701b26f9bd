import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

export function getPhotoPath(fileName: string) {
  return path.join(__dirname, '../../fixtures/photos', fileName);
}

/** Drives the browser preview through the controls that a user sees. */
export class AppDriver {
  constructor(readonly page: Page) {}

  getControl(role, name: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  async waitForText(text: string | RegExp) {
    await expect(this.getText(text)).toBeVisible();
  }

  async pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) await this.getControl('button', name).click();
  }

  async selectRadio(name: string | RegExp) {
    await this.getControl('radio', name).click();
  }

  async toggleCheckbox(name: string | RegExp) {
    await this.getControl('checkbox', name).click();
  }

  async fillField(name: string, text: string) {
    await this.getControl('textbox', name).fill(text);
  }

  async openTab(name: string) {
    await this.getControl('tab', name).click();
  }

  async dragElement(locator: Locator, offset: { x: number; y: number }) {
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 20 });
    await this.page.mouse.up();
  }

  async completeOnboarding() {
    await this.pressButtons('Continue');
    await this.waitForText('not a diagnosis.');
    await this.pressButtons('Continue');
    await this.toggleCheckbox('I understand this is not a diagnosis');
    await this.pressButtons('Get started');
    await this.waitForText('Recent scans');
  }

  async runDevCommand(name: string) {
    await this.pressButtons('Developer menu', name);
    await expect(this.getControl('button', 'Close menu')).toBeHidden();
  }

  async selectDevScenario(name: string) {
    await this.pressButtons('Developer menu');
    await this.selectRadio(name);
    await this.pressButtons('Close menu');
  }

  async pickPhoto(file: string | object = getPhotoPath('bite.jpg')) {
    const chooserPromise = this.page.waitForEvent('filechooser');
    await this.pressButtons('Library');
    await (await chooserPromise).setFiles(file);
  }

  async openQuestions(file?: string | object) {
    await this.pressButtons('Scan');
    await this.pickPhoto(file);
    await this.waitForText('A few questions');
  }

  async answerQuestions({ file = undefined, checkboxes = [] } = {}) {
    await this.openQuestions(file);
    await this.selectRadio('Ankle or foot');
    await this.selectRadio('6 hours');
    for (const name of ['Itch', ...checkboxes]) await this.toggleCheckbox(name);
  }

  async submitScan(options = {}) {
    await this.answerQuestions(options);
    await this.pressButtons('Submit');
  }

  async useFreeScan() {
    await this.submitScan();
    await this.pressButtons('Save');
    await this.waitForText('0 free scans');
  }

  /** Replaces the server's reply. Without a `response`, the upload never gets one. */
  async stubUpload(response?: { status?: number; json?: object; headers?: object }) {
    const corsHeaders = {
      'access-control-allow-origin': '*',
      'access-control-expose-headers': '*',
    };
    await this.page.route('**/v1/scans', async (route) => {
      if (response)
        await route.fulfill({ ...response, headers: { ...corsHeaders, ...response.headers } });
    });
  }
}
