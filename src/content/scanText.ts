import { MILLIMETERS_PER_UNIT } from '@/domain/measurement';
import { OWNER_NAME } from '@/domain/persons';
import { getConfidencePercent, getLikelyCulprit } from '@/domain/ranking';
import { getDayOffset, getLatestScan, getOpenWarnings, type Warning } from '@/domain/scanChain';
import type { BodySite, Symptom } from '@/types/api';
import type { Scan, ScanChain } from '@/types/scan';

import { BODY_SITE_LABELS, SYMPTOM_LABELS } from './answerLabels';
import { ARTICLES } from './articles';
import { formatDate, formatRelativeDate } from './dateText';
import { formatCount, joinDetails } from './text';
import { getReasonSubject } from './triageText';

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff]/;

export function formatScanTitle({ status, culprits }: Scan): string {
  if (status === 'pending') return 'Not sent yet';
  if (status === 'analyzing') return 'Analyzing';
  if (status === 'failed') return 'Needs another try';

  const culpritCode = getLikelyCulprit(culprits)?.culpritCode;
  if (!culpritCode) return 'Unclear';

  const { title } = ARTICLES[culpritCode];
  return culpritCode === 'other' ? title : `Likely ${title.toLowerCase()}`;
}

/** A right-to-left name is isolated, so that it does not reorder the text around it. */
export function formatPerson(personLabel: string | null): string {
  const name = personLabel ?? OWNER_NAME;
  return RIGHT_TO_LEFT_PATTERN.test(name) ? `\u200e\u2068${name}\u2069` : name;
}

export function formatPersonAndSite(subject: {
  personLabel: string | null;
  bodySite: BodySite | null;
}): string {
  const { personLabel, bodySite } = subject;
  return joinDetails([formatPerson(personLabel), bodySite && BODY_SITE_LABELS[bodySite]]);
}

export function formatChainDetails(chain: ScanChain, now: Date): string {
  const [firstScan, ...followUps] = chain;
  return joinDetails([
    formatRelativeDate(getLatestScan(chain).createdAt, now),
    formatPerson(firstScan.personLabel),
    followUps.length > 0 && formatCount(chain.length, 'photo'),
    followUps.some(({ status }) => status !== 'done') && 'follow-up not sent',
  ]);
}

/** The chain's most urgent open reason with its date, or null when there is none. */
export function formatTopWarning(chain: ScanChain, now: Date): string | null {
  const [warning] = getOpenWarnings(chain);
  if (!warning) return null;

  const { occurredAt } = warning;
  const date = occurredAt !== getLatestScan(chain).createdAt && formatDate(occurredAt, now);
  return joinDetails([getReasonSubject(warning.reason), date]);
}

export function formatWarningDate({ scan, occurredAt }: Warning, now: Date): string {
  const prefix = occurredAt === scan.createdAt ? 'From the scan of' : 'Reported';
  return `${prefix} ${formatDate(occurredAt, now)}`;
}

export function formatSymptoms(symptoms: Symptom[]): string {
  return symptoms.map((symptom) => SYMPTOM_LABELS[symptom]).join(', ') || 'No symptoms reported';
}

export function formatConfidence(confidence: number): string {
  return `${getConfidencePercent(confidence)}%`;
}

export function formatChainPosition(chain: ScanChain, scan: Scan): string {
  if (scan.id === chain[0].id) return 'First scan';

  const dayOffset = getDayOffset(chain, scan);
  return dayOffset > 0 ? `Day ${dayOffset}` : 'Same day';
}

export function formatCentimeters(widthMm: number): string {
  return `${(widthMm / MILLIMETERS_PER_UNIT.cm).toFixed(1)} cm`;
}

export function formatMarkWidth(widthMm: number, regionCode: string): string {
  const metricWidth = `about ${formatCentimeters(widthMm)}`;
  if (regionCode !== 'US') return metricWidth;

  const inches = widthMm / MILLIMETERS_PER_UNIT.in;
  return `${metricWidth} (${inches.toFixed(inches < 0.1 ? 2 : 1)} in)`;
}
