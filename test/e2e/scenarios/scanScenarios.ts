import type { Scenarios } from '.';
import { buildScanResult } from '../../support/factories';

export const scanScenarios: Scenarios = {
  async onboarding(app, inspectState) {
    await inspectState('welcome', 'No bug needed.');
    await app.pressButtons('Continue');
    await inspectState('education', 'not a diagnosis.');
    await app.pressButtons('Continue');
    await inspectState('emergency-advice', 'can’t wait.');
    await app.toggleCheckbox('I understand this is not a diagnosis');
    await inspectState('accepted', 'Get started');
    await app.pressButtons('Get started');
    await inspectState('home-empty', 'No scans yet');
    await app.pressButtons('Severe reaction? Get help now');
    await inspectState('emergency-sheet', 'Call 911 now');
    await app.page.goto('/no-such-screen');
    await inspectState('not-found', 'It isn’t here.');
  },

  async permission(app, inspectState) {
    await app.completeOnboarding();
    await app.page.context().clearPermissions();
    await app.pressButtons('Scan');
    await inspectState('not-asked', 'First, a photo');
    await app.pressButtons('Back');
    // Granting an empty list denies every other permission.
    await app.page.context().grantPermissions([]);
    await app.pressButtons('Scan');
    await inspectState('denied', 'The camera is off.');
  },

  async capture(app, inspectState) {
    await app.completeOnboarding();
    await app.pressButtons('Scan');
    await inspectState('camera', 'Center the mark');
    await app.selectDevScenario('center');
    await app.pickPhoto();
    await inspectState('face-at-center', 'Move closer to the mark');
    await app.selectDevScenario('failure');
    await app.pickPhoto();
    await inspectState('processing-failed', 'couldn’t be prepared');
    await app.selectDevScenario('corner');
    await app.pressButtons('Take photo');
    await inspectState('face-blurred', 'We blurred a face');
  },

  async questions(app, inspectState) {
    await app.completeOnboarding();
    await app.openQuestions();
    await app.pressButtons('Submit');
    await inspectState('errors', 'Choose where the mark is.');
    await app.selectRadio('Ankle or foot');
    await app.selectRadio('6 hours');
    await app.selectRadio('Add a person');
    await app.toggleCheckbox('Fever');
    await inspectState('fever', 'See a doctor today');
    await app.pressButtons('Back', 'Close');
    await inspectState('discard', 'Discard your changes?');
    await app.pressButtons('Discard');
    await app.waitForText('No scans yet');
  },

  async result(app, inspectState) {
    await app.completeOnboarding();
    await app.stubUpload({ json: buildScanResult() });
    await app.submitScan();
    await inspectState('self-care', 'No warning signs reported');
  },

  async emergency(app, inspectState) {
    await app.completeOnboarding();
    await app.stubUpload({ json: buildScanResult() });
    await app.submitScan({ checkboxes: ['Difficulty breathing'] });
    await inspectState('allergic-sheet', 'Use an epinephrine injector now');
    await app.pressButtons('Dismiss');
    await app.waitForText('Your result');
    await app.pressButtons('Dismiss');
    await inspectState('result', 'Get emergency help now');
    await app.pressButtons('Back');
    await app.submitScan({ checkboxes: [/Possible snake/] });
    await inspectState('venom-sheet', 'Keep the person still');
    await app.pressButtons('Dismiss');
    await inspectState('paywall', '$3.99');
  },
};
