import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import type { ScanChain } from '@/types/scan';

import { getLatestScan } from './scanChain';

const RECENT_DAY_COUNT = 7;

export interface HistorySection {
  key: 'recent' | 'earlier';
  data: ScanChain[];
}

/** Splits chains into those updated in the last seven calendar days and the rest. */
export function getHistorySections(chains: ScanChain[], now: Date): HistorySection[] {
  const cutoff = startOfDay(subDays(now, RECENT_DAY_COUNT - 1)).toISOString();
  const isRecent = (chain: ScanChain): boolean => getLatestScan(chain).createdAt >= cutoff;
  const sections: HistorySection[] = [
    { key: 'recent', data: chains.filter(isRecent) },
    { key: 'earlier', data: chains.filter((chain) => !isRecent(chain)) },
  ];
  return sections.filter((section) => section.data.length > 0);
}

/** Null is everyone. A null `personLabel` is the phone's owner. */
export type PersonFilter = { personLabel: string | null } | null;

/** The owner, the saved people, and removed people who still have scans. */
export function getPersonOptions(chains: ScanChain[], persons: string[]): (string | null)[] {
  return [...new Set([null, ...persons, ...chains.map(([firstScan]) => firstScan.personLabel)])];
}

export function filterChains(chains: ScanChain[], filter: PersonFilter): ScanChain[] {
  if (!filter) return chains;
  return chains.filter(([firstScan]) => firstScan.personLabel === filter.personLabel);
}
