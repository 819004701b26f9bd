import type { Scenarios } from '.';

export const historyScenarios: Scenarios = {
  async history(app, inspectState) {
    await app.completeOnboarding();
    await app.openTab('History');
    await inspectState('empty', 'appear here');
    await app.runDevCommand('Load sample scans');
    await inspectState('list', 'Likely mosquito');
    await app.dragElement(app.getControl('button', /^Likely flea/), { x: -120, y: 0 });
    await inspectState('swiped', 'Delete');
    await app.pressButtons('Delete');
    await inspectState('delete-confirmation', 'This includes 2 follow-ups.');
    await app.pressButtons('Cancel', 'Settings', /^Add a person/);
    await app.fillField('Name', 'Grandma');
    await app.pressButtons('Save');
    await app.waitForText('Appearance');
    await app.pressButtons('Back');
    await app.selectRadio('Grandma');
    await inspectState('empty-filter', 'this person yet');
    await app.openTab('Home');
    await inspectState('home', 'Take a look.');
  },

  async detail(app, inspectState) {
    await app.completeOnboarding();
    await app.runDevCommand('Load sample scans');
    await app.pressButtons(/^Likely flea/);
    await inspectState('timeline', 'Size over time');
    await app.pressButtons(/change the left photo/);
    await inspectState('choose-photo', 'Choose a photo');
    await app.selectRadio(/^Day 2/);
    await app.pressButtons(/^View the photo/);
    await inspectState('photo', 'First scan');
    await app.pressButtons('Close', /^Measure the photo/);
    await inspectState('measure', 'Scale: Quarter');
    await app.selectRadio('Something else');
    await app.fillField('Width of the object', '0');
    await app.pressButtons('Save measurement');
    await inspectState('measure-error', 'enter a width from');
  },

  async storage(app, inspectState) {
    await app.completeOnboarding();
    await app.runDevCommand('Load sample scans');
    await app.page.addInitScript(() => indexedDB.deleteDatabase('weltwise-dev'));
    await app.page.goto('/history');
    await inspectState('missing-photos', 'Likely mosquito');
    await app.page.addInitScript(() => {
      Storage.prototype.key = () => {
        throw new Error('Simulated storage failure');
      };
    });
    await app.page.reload();
    await inspectState('error', 'Something went wrong.');
  },

  async unclear(app, inspectState) {
    await app.completeOnboarding();
    await app.runDevCommand('Load sample scans');
    await app.pressButtons(/^Unclear/);
    await inspectState('detail', 'See a doctor soon');
    await app.pressButtons(/^Original result/);
    await inspectState('result', 'Only weak matches');
    await app.pressButtons('Compare: Spider');
    await inspectState('comparison', 'drawings of typical marks');
    await app.pressButtons('Back');
    await app.waitForText('Only weak matches');
    await app.pressButtons('Back', 'Mark as seen by a clinician', 'Yes, it was seen');
    await inspectState('reviewed', 'Marked as seen by a clinician');
  },
};
