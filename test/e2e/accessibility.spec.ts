import { AxeBuilder } from '@axe-core/playwright';

import { SCENARIOS } from './scenarios';
import { expect, test } from './support/fixtures';

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`${colorScheme} theme`, () => {
    test.use({ colorScheme });

    for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
      test(`the ${scenarioName} states have no serious accessibility violation`, async ({
        app,
        page,
      }) => {
        const violations: string[] = [];

        await runScenario(app, async (stateName, expectedText) => {
          await app.waitForText(expectedText);
          const results = await new AxeBuilder({ page }).setLegacyMode().analyze();
          for (const { id, impact, nodes } of results.violations) {
            if (impact === 'serious' || impact === 'critical') {
              violations.push(`${stateName}: ${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
            }
          }
        });

        expect(violations).toEqual([]);
      });
    }
  });
}
