import type { Scenarios } from '.';

export const accountScenarios: Scenarios = {
  async settings(app, inspectState) {
    await app.completeOnboarding();
    await app.runDevCommand('Load sample scans');
    await app.pressButtons('Settings');
    await inspectState('overview', 'Appearance');
    await app.pressButtons('Maya');
    await app.fillField('Name', ' sam ');
    await app.pressButtons('Save');
    await inspectState('duplicate-name', 'already in use');
    await app.pressButtons('Back', /^Country/);
    await inspectState('countries', 'Afghanistan');
    await app.fillField('Search', 'zzz');
    await inspectState('no-country', 'fewer letters');
    await app.fillField('Search', 'laos');
    await app.selectRadio(/^Laos/);
    await inspectState('confirm-number', 'Please check this number');
    await app.pressButtons('Confirm number', /^Privacy/);
    await inspectState('privacy', 'In short');
    await app.pressButtons('Back', /^Delete all data/);
    await inspectState('delete-all', 'Delete all data?');
    await app.pressButtons('Delete everything');
    await app.waitForText('No bug needed.');
  },

  async australia(app, inspectState) {
    await app.completeOnboarding();
    await app.pressButtons('Severe reaction? Get help now', 'Change country');
    await app.selectRadio(/^Australia/);
    await inspectState('emergency-sheet', 'Call 000 now');
    await app.pressButtons('Dismiss', 'First aid', 'Tick removal');
    await inspectState('tick-removal', 'Freeze it where it is');
  },

  async billing(app, inspectState) {
    await app.page.clock.install();
    await app.page.reload();
    await app.completeOnboarding();
    await app.selectDevScenario('slow');
    await app.pressButtons('Settings', 'Get unlimited scans');
    await inspectState('loading', 'Getting prices from the store');
    await app.pressButtons(/^Subscribe for/);
    await inspectState('purchasing', 'Subscribe for');
    await app.waitForText('You’re all set.');
    await app.selectDevScenario('network_error');
    await app.pressButtons('Done');
    await app.waitForText('Appearance');
    await app.pressButtons('Back');
    await app.page.clock.fastForward(73 * 3_600_000);
    await app.submitScan();
    await inspectState('unconfirmed', 'subscription can’t be confirmed');
  },

  async paywall(app, inspectState) {
    await app.completeOnboarding();
    await app.useFreeScan();
    await app.selectDevScenario('network_error');
    await app.pressButtons('Settings', 'Get unlimited scans');
    await inspectState('unavailable', 'Prices aren’t available');
    await app.selectDevScenario('cancelled');
    await app.pressButtons('Retry');
    await inspectState('plans', '$3.99');
    await app.pressButtons(/^Subscribe for/);
    await inspectState('cancelled', 'Purchase canceled');
    await app.pressButtons('Restore');
    await inspectState('nothing-to-restore', 'Nothing to restore');
    await app.selectDevScenario('refused');
    await app.pressButtons(/^Subscribe for/);
    await inspectState('refused', 'didn’t go through');
    await app.selectDevScenario('pending');
    await app.pressButtons(/^Subscribe for/);
    await inspectState('awaiting-approval', 'Waiting for approval');
    await app.runDevCommand('Approve pending purchase');
    await inspectState('success', 'You’re all set.');
  },
};
