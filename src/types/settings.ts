import * as v from 'valibot';

export const settingsSchema = v.object({
  disclaimerAccepted: v.boolean(),
  /** An ISO 3166 country code, or an empty string when the device reports none. */
  region: v.string(),
  emergencyNumber: v.pipe(v.string(), v.nonEmpty()),
  /** True when the region table is cross-checked or the user has confirmed the number. */
  isEmergencyNumberConfirmed: v.boolean(),
  trackingConsent: v.boolean(),
  persons: v.array(v.string()),
  appearance: v.picklist(['system', 'light', 'dark']),
});
export type Settings = v.InferOutput<typeof settingsSchema>;

export type RegionSettings = Pick<
  Settings,
  'region' | 'emergencyNumber' | 'isEmergencyNumberConfirmed'
>;
