import { accountTours } from './accountTours';
import { guideTours } from './guideTours';
import { historyTours } from './historyTours';
import { scanTours } from './scanTours';
import { uploadTours } from './uploadTours';
import type { AppDriver } from '../support/AppDriver';

/** Called at each screen state, which is complete once `expectedText` is visible. */
export type InspectState = (stateName: string, expectedText: string | RegExp) => Promise<void>;

/** Each tour starts from a new install. Together they visit every screen and state. */
export type Tours = Record<string, (app: AppDriver, inspectState: InspectState) => Promise<void>>;

export const TOURS: Tours = {
  ...scanTours,
  ...uploadTours,
  ...historyTours,
  ...guideTours,
  ...accountTours,
};
