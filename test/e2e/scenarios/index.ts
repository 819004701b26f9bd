import { accountScenarios } from './accountScenarios';
import { guideScenarios } from './guideScenarios';
import { historyScenarios } from './historyScenarios';
import { scanScenarios } from './scanScenarios';
import { uploadScenarios } from './uploadScenarios';
import type { AppDriver } from '../support/AppDriver';

/** Called at each screen state, which is complete once `expectedText` is visible. */
export type InspectState = (stateName: string, expectedText: string | RegExp) => Promise<void>;

/** Each scenario starts from a new install. Together they visit every screen and state. */
export type Scenarios = Record<
  string,
  (app: AppDriver, inspectState: InspectState) => Promise<void>
>;

export const SCENARIOS: Scenarios = {
  ...scanScenarios,
  ...uploadScenarios,
  ...historyScenarios,
  ...guideScenarios,
  ...accountScenarios,
};
