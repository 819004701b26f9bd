import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

/** Chromium itself logs each failed request, which several states cause on purpose. */
const BROWSER_NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** Opens a new install, and fails the test on any console warning or error. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, provide) => {
    const messages: string[] = [];
    page.on('pageerror', (error) => messages.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) messages.push(message.text());
    });
    await page.goto('/');

    await provide(new AppDriver(page));

    expect(messages.filter((message) => !BROWSER_NETWORK_LOG_PATTERN.test(message))).toEqual([]);
  },
});

export { expect };
