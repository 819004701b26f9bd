import type { ScanAccess } from '@/domain/entitlement';
import type { FailureReason, ScanFailure } from '@/types/scan';

import { formatRetryAdvice } from './dateText';

/** The action that can complete the scan. */
export type Remedy = 'send' | 'retry' | 'retake' | 'review';

interface UnsentScanText {
  title: string;
  message: string;
  remedy: Remedy;
}

const UNSENT_TEXT: UnsentScanText = {
  title: 'Not sent yet.\n**Your scan is saved.**',
  message: 'Send it when you are ready.',
  remedy: 'send',
};

const RECONNECTED_TEXT: UnsentScanText = {
  title: 'You’re back online.\n**Send this scan?**',
  message: 'If the symptoms have changed, update your answers first.',
  remedy: 'send',
};

const FAILURE_TEXT: Record<FailureReason, UnsentScanText> = {
  offline: {
    title: 'You’re offline.\n**Your scan is saved.**',
    message: 'When the connection returns, we’ll ask before sending it.',
    remedy: 'retry',
  },
  timeout: {
    title: 'That took too long.\n**Your scan is saved.**',
    message: 'Check your connection and try again.',
    remedy: 'retry',
  },
  network_error: {
    title: 'We couldn’t connect.\n**Your scan is saved.**',
    message: 'Check your connection. Public Wi-Fi may need you to sign in first.',
    remedy: 'retry',
  },
  server_error: {
    title: 'We hit a problem.\n**Your scan is saved.**',
    message: 'The fault is on our side. Try again in a moment.',
    remedy: 'retry',
  },
  storage_error: {
    title: 'Your phone is full.\n**Your photo is safe.**',
    message: 'We couldn’t save the result. Free up some space and try again.',
    remedy: 'retry',
  },
  subscription_unconfirmed: {
    title: 'Plan not confirmed.\n**Your scan is saved.**',
    message: 'Your subscription can’t be confirmed right now. Check your connection and try again.',
    remedy: 'retry',
  },
  rate_limited: {
    title: 'That’s a lot of scans.\n**This one is saved.**',
    message: 'Too many scans were sent in a short time.',
    remedy: 'retry',
  },
  request_rejected: {
    title: 'That didn’t go through.\n**Nothing is lost.**',
    message: 'Some details of this scan weren’t accepted. Check your answers and send it again.',
    remedy: 'review',
  },
  invalid_image: {
    title: 'We can’t use that photo.\n**Try another.**',
    message: 'Take a sharp, well-lit photo or pick a different one.',
    remedy: 'retake',
  },
  photo_missing: {
    title: 'The photo is missing.\n**Take a new one.**',
    message: 'It is no longer on this phone.',
    remedy: 'retake',
  },
  blurry: {
    title: 'A little blurry.\n**Try once more.**',
    message: 'Hold still, move back until the mark looks sharp, then zoom in.',
    remedy: 'retake',
  },
  dark: {
    title: 'A little too dark.\n**Try more light.**',
    message: 'Move near a window or a lamp, or turn on the camera’s light.',
    remedy: 'retake',
  },
  overexposed: {
    title: 'A little too bright.\n**Try softer light.**',
    message: 'Step out of direct sun, or turn off the camera’s light.',
    remedy: 'retake',
  },
  too_small: {
    title: 'That photo is tiny.\n**Try a larger one.**',
    message: 'Take a new photo, or crop less of the one you have.',
    remedy: 'retake',
  },
  no_skin: {
    title: 'We can’t see skin.\n**Try a closer photo.**',
    message: 'Fill the circle with the mark itself. You don’t need the insect.',
    remedy: 'retake',
  },
};

interface SendConditions {
  isConnected: boolean;
  access: ScanAccess;
  now: Date;
}

export function getUnsentScanText(
  failure: ScanFailure | null,
  { isConnected, access, now }: SendConditions,
): UnsentScanText {
  const text = selectText(failure, isConnected);
  const sentences = [
    text.message,
    failure?.retryAt && formatRetryAdvice(failure.retryAt, now),
    text.remedy === 'retake' && 'Your answers are kept.',
    access === 'free_scan' && 'Your free scan has not been used.',
  ];
  return { ...text, message: sentences.filter(Boolean).join(' ') };
}

function selectText(failure: ScanFailure | null, isConnected: boolean): UnsentScanText {
  if (!failure) return UNSENT_TEXT;
  return failure.reason === 'offline' && isConnected
    ? RECONNECTED_TEXT
    : FAILURE_TEXT[failure.reason];
}
