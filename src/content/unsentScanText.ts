import type { ScanAccess } from '@/domain/entitlement';
import type { FailureReason, ScanFailure } from '@/types/scan';

import { formatRetryAdvice } from './dateText';

/** The action that can complete the scan. */
export type RecoveryAction = 'send' | 'retry' | 'retake' | 'review';

interface UnsentScanText {
  title: string;
  message: string;
  recoveryAction: RecoveryAction;
}

const UNSENT_TEXT: UnsentScanText = {
  title: 'Not sent yet.\n**Your scan is saved.**',
  message: 'Send it when you are ready.',
  recoveryAction: 'send',
};

const RECONNECTED_TEXT: UnsentScanText = {
  title: 'You’re back online.\n**Send this scan?**',
  message: 'If the symptoms have changed, update your answers first.',
  recoveryAction: 'send',
};

const FAILURE_TEXT: Record<FailureReason, UnsentScanText> = {
  offline: {
    title: 'You’re offline.\n**Your scan is saved.**',
    message: 'When the connection returns, we’ll ask before sending it.',
    recoveryAction: 'retry',
  },
  timeout: {
    title: 'That took too long.\n**Your scan is saved.**',
    message: 'Check your connection and try again.',
    recoveryAction: 'retry',
  },
  network_error: {
    title: 'We couldn’t connect.\n**Your scan is saved.**',
    message: 'Check your connection. Public Wi-Fi may need you to sign in first.',
    recoveryAction: 'retry',
  },
  server_error: {
    title: 'We hit a problem.\n**Your scan is saved.**',
    message: 'The fault is on our side. Try again in a moment.',
    recoveryAction: 'retry',
  },
  storage_error: {
    title: 'Your phone is full.\n**Your photo is safe.**',
    message: 'We couldn’t save the result. Free up some space and try again.',
    recoveryAction: 'retry',
  },
  subscription_unconfirmed: {
    title: 'Plan not confirmed.\n**Your scan is saved.**',
    message: 'Your subscription can’t be confirmed right now. Check your connection and try again.',
    recoveryAction: 'retry',
  },
  rate_limited: {
    title: 'That’s a lot of scans.\n**This one is saved.**',
    message: 'Too many scans were sent in a short time.',
    recoveryAction: 'retry',
  },
  request_rejected: {
    title: 'That didn’t go through.\n**Nothing is lost.**',
    message: 'Some details of this scan weren’t accepted. Check your answers and send it again.',
    recoveryAction: 'review',
  },
  invalid_image: {
    title: 'We can’t use that photo.\n**Try another.**',
    message: 'Take a sharp, well-lit photo or pick a different one.',
    recoveryAction: 'retake',
  },
  photo_missing: {
    title: 'The photo is missing.\n**Take a new one.**',
    message: 'It is no longer on this phone.',
    recoveryAction: 'retake',
  },
  blurry: {
    title: 'A little blurry.\n**Try once more.**',
    message: 'Hold still, move back until the mark looks sharp, then zoom in.',
    recoveryAction: 'retake',
  },
  dark: {
    title: 'A little too dark.\n**Try more light.**',
    message: 'Move near a window or a lamp, or turn on the camera’s light.',
    recoveryAction: 'retake',
  },
  overexposed: {
    title: 'A little too bright.\n**Try softer light.**',
    message: 'Step out of direct sun, or turn off the camera’s light.',
    recoveryAction: 'retake',
  },
  too_small: {
    title: 'That photo is tiny.\n**Try a larger one.**',
    message: 'Take a new photo, or crop less of the one you have.',
    recoveryAction: 'retake',
  },
  no_skin: {
    title: 'We can’t see skin.\n**Try a closer photo.**',
    message: 'Fill the circle with the mark itself. You don’t need the insect.',
    recoveryAction: 'retake',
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
    text.recoveryAction === 'retake' && 'Your answers are kept.',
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
