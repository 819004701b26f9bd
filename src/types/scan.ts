import * as v from 'valibot';

import {
  bodySiteValues,
  culpritCodeValues,
  qualityReasonValues,
  symptomValues,
  triageLevelValues,
} from './api';
import { circleSchema, sizeSchema } from './geometry';
import { timestampSchema } from './time';
import { REASON_CODES, WARNING_SIGNS } from './triage';

const culpritSchema = v.object({
  id: v.string(),
  scanId: v.string(),
  rank: v.number(),
  culpritCode: v.picklist(culpritCodeValues),
  confidence: v.number(),
  conceptId: v.nullable(v.string()),
});
export type Culprit = v.InferOutput<typeof culpritSchema>;

/** Both circles are in the photo's pixel coordinates. */
const measurementSchema = v.object({
  referenceCircle: circleSchema,
  markCircle: circleSchema,
  referenceWidthMm: v.number(),
  markWidthMm: v.number(),
});
export type Measurement = v.InferOutput<typeof measurementSchema>;

/** The same request can succeed later, so the scan stays `pending`. */
export const TRANSIENT_FAILURE_REASONS = [
  'offline',
  'timeout',
  'network_error',
  'server_error',
  'storage_error',
  'subscription_unconfirmed',
] as const;

/** The request was refused or cannot be built, so the scan is `failed`. */
const REJECTION_REASONS = [
  ...qualityReasonValues,
  'invalid_image',
  'photo_missing',
  'rate_limited',
  'request_rejected',
] as const;

const scanFailureSchema = v.object({
  reason: v.picklist([...TRANSIENT_FAILURE_REASONS, ...REJECTION_REASONS]),
  /** When a rate limit ends. */
  retryAt: v.optional(timestampSchema),
});
export type ScanFailure = v.InferOutput<typeof scanFailureSchema>;
export type FailureReason = ScanFailure['reason'];

export const scanSchema = v.object({
  id: v.string(),
  /** When the photo was taken or picked. */
  createdAt: timestampSchema,
  /** The time from which `hoursSinceNoticed` counts back. */
  answeredAt: timestampSchema,
  /** Null is the phone's owner. */
  personLabel: v.nullable(v.string()),
  bodySite: v.picklist(bodySiteValues),
  hoursSinceNoticed: v.number(),
  symptoms: v.array(v.picklist(symptomValues)),
  warningSigns: v.array(v.picklist(WARNING_SIGNS)),
  note: v.nullable(v.string()),
  /** Relative to the document directory, which iOS moves between app updates. */
  imageLocalUri: v.string(),
  imageSize: sizeSchema,
  /** The server's id for the image. Set before the first upload attempt. */
  imageRemoteKey: v.nullable(v.string()),
  status: v.picklist(['pending', 'analyzing', 'done', 'failed']),
  failure: v.nullable(scanFailureSchema),
  triage: v.picklist(triageLevelValues),
  triageReasons: v.array(v.picklist(REASON_CODES)),
  /** The subset of `triageReasons` that the user marked as seen by a clinician. */
  reviewedReasons: v.array(v.picklist(REASON_CODES)),
  /** When each reason that was reported after the scan was reported. */
  reportTimes: v.optional(v.record(v.picklist(REASON_CODES), timestampSchema)),
  culprits: v.array(culpritSchema),
  /** Always the first scan of the chain, never another follow-up. */
  parentScanId: v.nullable(v.string()),
  modelVersion: v.nullable(v.string()),
  measurement: v.optional(measurementSchema),
});
export type Scan = v.InferOutput<typeof scanSchema>;

export type ScanAnswers = Pick<
  Scan,
  'bodySite' | 'hoursSinceNoticed' | 'symptoms' | 'warningSigns' | 'personLabel' | 'note'
>;

/** A first scan, then its follow-ups from oldest to newest. */
export type ScanChain = [Scan, ...Scan[]];
