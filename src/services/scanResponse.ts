import type { AxiosResponse } from 'axios';
import { addSeconds } from 'date-fns/addSeconds';
import * as v from 'valibot';

import {
  culpritCodeValues,
  qualityReasonValues,
  qualityValues,
  type ScanEvent,
  type ScanResult,
  scanStageValues,
  triageLevelValues,
  triageReasonValues,
} from '@/types/api';
import type { ScanFailure } from '@/types/scan';
import type { UploadOutcome } from '@/types/services';

// Unknown reasons are dropped instead of failing the scan: `triage` still carries the level.
const scanResultSchema: v.GenericSchema<unknown, ScanResult> = v.object({
  scanId: v.string(),
  quality: v.picklist(qualityValues),
  qualityReason: v.fallback(v.nullable(v.picklist(qualityReasonValues)), null),
  modelVersion: v.string(),
  triage: v.picklist(triageLevelValues),
  triageReasons: v.pipe(
    v.optional(v.array(v.string()), []),
    v.transform((reasons) => triageReasonValues.filter((reason) => reasons.includes(reason))),
  ),
  culprits: v.array(
    v.object({
      culpritCode: v.picklist(culpritCodeValues),
      confidence: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
      conceptId: v.nullable(v.string()),
    }),
  ),
});

const errorResponseSchema = v.object({
  errors: v.array(v.object({ field: v.nullable(v.string()) })),
});

const scanEventSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ stage: v.picklist(scanStageValues) }),
);

export function parseUploadResponse(response: AxiosResponse<unknown>, now: Date): UploadOutcome {
  if (response.status >= 500) return { failure: { reason: 'server_error' } };
  if (response.status >= 400) return { failure: parseRejection(response, now) };

  // A successful status with any other body comes from an intermediary, such as a captive portal.
  const parsed = v.safeParse(scanResultSchema, response.data);
  return parsed.success ? { result: parsed.output } : { failure: { reason: 'network_error' } };
}

export function parseScanEvent(message: unknown): ScanEvent | null {
  const parsed = v.safeParse(scanEventSchema, message);
  return parsed.success ? parsed.output : null;
}

function parseRejection({ status, headers, data }: AxiosResponse<unknown>, now: Date): ScanFailure {
  if (status === 429) {
    const delaySeconds = Number(headers['retry-after']);
    const retryAt = delaySeconds > 0 ? addSeconds(now, delaySeconds).toISOString() : undefined;
    return { reason: 'rate_limited', retryAt };
  }

  const isImageError =
    status === 413 ||
    (v.is(errorResponseSchema, data) && data.errors.some(({ field }) => field === 'image'));
  return { reason: isImageError ? 'invalid_image' : 'request_rejected' };
}
