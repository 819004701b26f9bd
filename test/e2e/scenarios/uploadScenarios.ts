import type { Scenarios } from '.';
import { buildErrorResponse, buildPoorResult } from '../../support/factories';

export const uploadScenarios: Scenarios = {
  async upload(app, inspectState) {
    await app.page.clock.install();
    await app.page.reload();
    await app.completeOnboarding();
    await app.stubUpload();
    await app.submitScan();
    await inspectState('progress', 'closer look');
    await app.page.clock.fastForward(30_000);
    await inspectState('timeout', 'That took too long.');
    await app.stubUpload({ status: 503, json: buildErrorResponse('unavailable') });
    await app.pressButtons('Retry');
    await inspectState('server-error', 'We hit a problem.');
    await app.stubUpload({ status: 429, headers: { 'retry-after': '720' } });
    await app.pressButtons('Retry');
    await inspectState('rate-limited', /Try again in about \d+ minutes/);
    await app.stubUpload({ status: 400, json: buildErrorResponse('invalid_field', 'bodySite') });
    await app.pressButtons('Retry');
    await inspectState('rejected', 'That didn’t go through.');
    await app.stubUpload({ json: buildPoorResult('blurry') });
    await app.pressButtons('Review and retry');
    await app.toggleCheckbox('Fever');
    await app.pressButtons('Submit');
    await inspectState('retake-with-warning', 'A little blurry.');
  },

  async offline(app, inspectState) {
    await app.completeOnboarding();
    await app.page.context().setOffline(true);
    await app.submitScan();
    await inspectState('saved', 'You’re offline.');
    await app.page.context().setOffline(false);
    await inspectState('reconnected', 'Send this scan?');
    await app.pressButtons('Back');
    await inspectState('send-confirmation', 'Review and send');
  },
};
