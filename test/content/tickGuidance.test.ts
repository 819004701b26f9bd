import { getPreventiveTreatmentAdvice, getTickRemovalGuide } from '@/content/tickGuidance';

describe('getTickRemovalGuide', () => {
  test.each([
    ['US', ['grip', 'pull', 'clean']],
    ['NZ', ['grip', 'pull', 'clean']],
    ['AU', ['leave', 'freeze', 'wait']],
  ])('in %s returns the steps %j', (regionCode, expectedDrawings) => {
    const { steps } = getTickRemovalGuide(regionCode);

    expect(steps.map((step) => step.drawing)).toEqual(expectedDrawings);
  });

  test('has no tweezers step in Australia', () => {
    const { steps } = getTickRemovalGuide('AU');

    expect(JSON.stringify(steps)).not.toMatch(/tweezer/i);
  });

  test('states the Australian exception first in other regions', () => {
    const { warnings } = getTickRemovalGuide('US');

    expect(warnings[0]).toContain('In Australia, don’t use tweezers');
  });
});

describe('getPreventiveTreatmentAdvice', () => {
  test.each([
    ['US', 'Ask a clinician today'],
    ['CA', 'Ask a clinician today'],
    ['GB', 'If in doubt, ask a clinician'],
    ['AU', 'If in doubt, ask a clinician'],
  ])('in %s advises "%s"', (regionCode, expectedTitle) => {
    expect(getPreventiveTreatmentAdvice(regionCode).title).toBe(expectedTitle);
  });
});
