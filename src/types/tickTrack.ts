import * as v from 'valibot';

import { bodySiteValues } from './api';
import { calendarDateSchema, timestampSchema } from './time';

/** The signs that a check-in can report, named by their triage reasons. */
export const TICK_SIGNS = ['tick_ring_reported', 'tick_fever_reported'] as const;
export type TickSign = (typeof TICK_SIGNS)[number];

const tickReportSchema = v.object({
  sign: v.picklist(TICK_SIGNS),
  reportedAt: timestampSchema,
  /** Whether the user marked it as seen by a clinician. */
  isReviewed: v.boolean(),
});
export type TickReport = v.InferOutput<typeof tickReportSchema>;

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
  /** Oldest first. */
  reports: v.array(tickReportSchema),
  /** Whether `reports` has a ring. */
  rashRingReported: v.boolean(),
  checkInDates: v.array(calendarDateSchema),
  endDate: v.nullable(calendarDateSchema),
});
export type TickTrack = v.InferOutput<typeof tickTrackSchema>;

export type TickTrackDetails = Pick<
  TickTrack,
  'personLabel' | 'bodySite' | 'biteDate' | 'removedDate'
>;
