import { ALLERGIC_EMERGENCY_STEPS, GENERAL_EMERGENCY_STEPS } from '@/content/emergencySteps';

test('the allergic steps start with the injector', () => {
  expect(ALLERGIC_EMERGENCY_STEPS[0]?.title).toContain('epinephrine injector');
});

test('the general steps never mention the injector', () => {
  expect(JSON.stringify(GENERAL_EMERGENCY_STEPS)).not.toMatch(/injector|epinephrine/i);
});
