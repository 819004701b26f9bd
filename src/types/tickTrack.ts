import * as v from 'valibot';

import { bodySiteValues } from './api';
import { calendarDateSchema } from './time';

export const tickTrackSchema = v.object({
  id: v.string(),
  /** The first scan of a chain, or null for a track started without a photo. */
  scanId: v.nullable(v.string()),
  personLabel: v.nullable(v.string()),
  bodySite: v.nullable(v.picklist(bodySiteValues)),
  biteDate: calendarDateSchema,
  removedDate: v.nullable(calendarDateSchema),
  reminderDays: v.array(v.number()),
  /** When reminders were first scheduled for this `biteDate`. Null until then. */
  remindersStartDate: v.nullable(calendarDateSchema),
  rashRingReported: v.boolean(),
  feverReported: v.boolean(),
  checkInDates: v.array(calendarDateSchema),
  endDate: v.nullable(calendarDateSchema),
});
export type TickTrack = v.InferOutput<typeof tickTrackSchema>;

export type TickTrackDetails = Pick<
  TickTrack,
  'personLabel' | 'bodySite' | 'biteDate' | 'removedDate'
>;

export const TICK_REPORTS = ['rashRingReported', 'feverReported'] as const;
export type TickReport = (typeof TICK_REPORTS)[number];
