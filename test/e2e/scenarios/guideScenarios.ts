import type { Scenarios } from '.';

export const guideScenarios: Scenarios = {
  async guides(app, inspectState) {
    await app.completeOnboarding();
    await app.openTab('Guides');
    await inspectState('library', 'by cause');
    await app.pressButtons('Bee or wasp');
    await inspectState('article', 'On dark skin');
    await app.pressButtons('Back', 'Tick removal');
    await inspectState('tick-removal', 'Grip at skin level');
    await app.pressButtons('Back', /^Look-alikes:/);
    await inspectState('lookalikes', 'bite in threes');
    await app.selectRadio('Dark');
    await inspectState('lookalikes-dark-skin', 'bite in threes');
  },

  async ticks(app, inspectState) {
    await app.page.evaluate(() => localStorage.setItem('dev:notificationPermission', 'denied'));
    await app.completeOnboarding();
    await app.openTab('Ticks');
    await inspectState('no-track', 'Free tick tracker');
    await app.pressButtons('Track a tick bite');
    await app.toggleCheckbox('The tick has been removed');
    await inspectState('form', 'Removal date');
    await app.pressButtons('Start tracking');
    await inspectState('reminders-denied', 'Reminders are off');
    await app.pressButtons('End track', 'Yes, end it');
    await inspectState('ended', 'has ended');
    await app.pressButtons('Back');
    await app.runDevCommand('Load sample scans');
    await inspectState('check-in-due', 'check the skin');
    await app.toggleCheckbox('Expanding ring or growing patch');
    await inspectState('ring-reported', 'See a doctor soon');
    await app.pressButtons('Photos', /^Original result/);
    await inspectState('result', 'Grip at skin level');
  },
};
