import type { Scan, ScanAnswers, ScanChain } from '@/types/scan';
import type { DraftAnswers } from '@/types/scanDraft';
import type { Triage, WarningSign } from '@/types/triage';

import { getCurrentHours, parseHours } from './hours';
import { getLatestScan } from './scanChain';
import { getLocalTriage } from './triage';

export const MAX_NOTE_LENGTH = 500;

export const EMPTY_ANSWERS: DraftAnswers = {
  bodySite: null,
  hoursText: '',
  symptoms: [],
  warningSigns: [],
  personLabel: null,
  note: '',
};

/** These describe the person, not the mark, so they still hold at a follow-up. */
const PERSONAL_RISK_SIGNS: readonly WarningSign[] = [
  'previous_severe_reaction',
  'high_risk_person',
];

/** Returns null while a required answer is missing or invalid. */
export function parseAnswers({ hoursText, ...answers }: DraftAnswers): ScanAnswers | null {
  const { bodySite, note } = answers;
  const hoursSinceNoticed = parseHours(hoursText);
  if (bodySite === null || hoursSinceNoticed === null) return null;

  return { ...answers, bodySite, hoursSinceNoticed, note: note.trim() || null };
}

export function getDraftTriage(answers: DraftAnswers): Triage {
  return getLocalTriage({ ...answers, hoursSinceNoticed: parseHours(answers.hoursText) });
}

/** The saved answers, with the hours advanced to `now`. */
export function getCurrentAnswers(scan: Scan, now: Date): DraftAnswers {
  return {
    bodySite: scan.bodySite,
    hoursText: String(getCurrentHours(scan, now)),
    symptoms: scan.symptoms,
    warningSigns: scan.warningSigns,
    personLabel: scan.personLabel,
    note: scan.note ?? '',
  };
}

export function getFollowUpAnswers(chain: ScanChain, now: Date): DraftAnswers {
  const answers = getCurrentAnswers(getLatestScan(chain), now);
  return {
    ...answers,
    // The maximum, because each follow-up's own hours were rounded down when it was entered.
    hoursText: String(Math.max(...chain.map((scan) => getCurrentHours(scan, now)))),
    symptoms: [],
    warningSigns: answers.warningSigns.filter((sign) => PERSONAL_RISK_SIGNS.includes(sign)),
    note: '',
  };
}

/** A new photo of another person or body site is a different mark. Any other edit is a correction. */
export function isSameMark(earlierScan: Scan, scan: Scan): boolean {
  const isSamePhoto = earlierScan.createdAt === scan.createdAt;
  return (
    isSamePhoto ||
    (earlierScan.personLabel === scan.personLabel && earlierScan.bodySite === scan.bodySite)
  );
}
