import { getLikelyCulprit } from '@/domain/ranking';
import { getPersonReportReasons } from '@/domain/tickTriage';
import type { Advice } from '@/types/content';
import type { Scan } from '@/types/scan';
import type { TickTrack } from '@/types/tickTrack';

import { ARTICLES } from './articles';
import { REASON_TEXT } from './triageText';

interface SelfCareExceptions {
  tickWarning: Advice | null;
  urgentSteps: readonly string[];
}

/** What can still need care although `scan` is green. Every green banner must include it. */
export function getSelfCareExceptions(scan: Scan, tracks: TickTrack[]): SelfCareExceptions {
  const culprit = getLikelyCulprit(scan.culprits);
  const detail = getPersonReportReasons(tracks, scan.personLabel)
    .map((reason) => REASON_TEXT[reason])
    .join(' ');
  return {
    tickWarning: detail ? { title: 'A tick warning is still open', detail } : null,
    urgentSteps: (culprit && ARTICLES[culprit.culpritCode].urgentDos) ?? [],
  };
}
