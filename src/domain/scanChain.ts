import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Scan, ScanChain } from '@/types/scan';
import type { ReasonCode, Urgency } from '@/types/triage';

import { compareIsoStrings, excludeItems } from './collections';
import { clearReview } from './scanTransitions';
import { createTriage, getUrgency } from './triage';

/** `reviewed` and `unanalyzed` have no open warning, but neither justifies a green banner. */
export type ChainStatus = Urgency | 'reviewed' | 'unanalyzed';

export type EntryStatus = ChainStatus | 'no_new_warning';

export interface Warning {
  reason: ReasonCode;
  scan: Scan;
  occurredAt: string;
}

/**
 * Groups scans into chains, most recently updated first. Follow-ups whose first scan is
 * unreadable still form a chain, headed by the oldest of them.
 */
export function groupScanChains(scans: Scan[]): ScanChain[] {
  const newestFirst = [...scans].sort((first, second) =>
    compareIsoStrings(second.createdAt, first.createdAt),
  );
  const chainsById = new Map<string, ScanChain>();
  for (const scan of newestFirst) {
    const chainId = getChainId(scan);
    chainsById.set(chainId, prependScan(scan, chainsById.get(chainId)));
  }
  return [...chainsById.values()];
}

export function findScanChain(scans: Scan[], chainId: string): ScanChain | undefined {
  return groupScanChains(scans.filter((scan) => getChainId(scan) === chainId))[0];
}

/** The id of the chain's first scan. */
export function getChainId(scan: Scan): string {
  return scan.parentScanId ?? scan.id;
}

export function getLatestScan(chain: ScanChain): Scan {
  return chain.at(-1) ?? chain[0];
}

/** Calendar days from the chain's first photo to `scan`. */
export function getDayOffset(chain: ScanChain, scan: Scan): number {
  return differenceInCalendarDays(scan.createdAt, chain[0].createdAt);
}

/** The reasons in `scans` that are not marked as seen by a clinician, most urgent first. */
export function getOpenReasons(scans: Scan[]): ReasonCode[] {
  const reasons = scans.flatMap((scan) => excludeItems(scan.triageReasons, scan.reviewedReasons));
  return createTriage(reasons).reasons;
}

/** Each open reason, most urgent first, with the most recent scan that has it. */
export function getOpenWarnings(chain: ScanChain): Warning[] {
  return getOpenReasons(chain).map((reason) => {
    const scan = chain.findLast((entry) => getOpenReasons([entry]).includes(reason)) ?? chain[0];
    return { reason, scan, occurredAt: scan.reportTimes?.[reason] ?? scan.createdAt };
  });
}

/** One timeline entry's status before any review. It is not green while an earlier warning is open. */
export function getEntryStatus(chain: ScanChain, scan: Scan): EntryStatus {
  const status = getChainStatus([clearReview(scan)]);
  const hasEarlierWarning = getOpenReasons(chain.slice(0, chain.indexOf(scan))).length > 0;
  return status === 'self_care' && hasEarlierWarning ? 'no_new_warning' : status;
}

export function getChainStatus(chain: ScanChain): ChainStatus {
  const openReasons = getOpenReasons(chain);
  if (openReasons.length > 0) return getUrgency(openReasons);

  const { status, reviewedReasons, createdAt } = getLatestScan(chain);
  const hasLaterReport = Object.values(chain[0].reportTimes ?? {}).some((time) => time > createdAt);
  if (reviewedReasons.length > 0 || hasLaterReport) return 'reviewed';
  return status === 'done' ? 'self_care' : 'unanalyzed';
}

/** Keeps the first scan at the head even if a clock change dated a follow-up before it. */
function prependScan(scan: Scan, chain: ScanChain | undefined): ScanChain {
  if (!chain) return [scan];

  const [head, ...tail] = chain;
  return head.parentScanId === null ? [head, scan, ...tail] : [scan, ...chain];
}
