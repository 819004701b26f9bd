import Mustache from 'mustache';

import { BODY_SITE_LABELS, WARNING_SIGN_LABELS } from '@/content/answerLabels';
import { ARTICLES } from '@/content/articles';
import { formatDateTime, formatDayAndMonth, formatFullDate, formatHours } from '@/content/dateText';
import { SIZE_CHART_CAPTION } from '@/content/measurementText';
import {
  formatCentimeters,
  formatChainPosition,
  formatConfidence,
  formatMarkWidth,
  formatSymptoms,
  formatWarningDate,
} from '@/content/scanText';
import { getSelfCareExceptions } from '@/content/selfCareExceptions';
import { removeEmphasis } from '@/content/text';
import { formatTrackDates } from '@/content/trackText';
import {
  DOCTOR_REMINDER,
  getStatusAdvice,
  REASON_TEXT,
  STATUS_TEXT,
  UNCLEAR_MESSAGE,
} from '@/content/triageText';
import { getNoticedAt } from '@/domain/hours';
import { isUnclear } from '@/domain/ranking';
import { getChainStatus, getLatestScan, getOpenWarnings, getEntryStatus } from '@/domain/scanChain';
import { getSizeChartLayout, hasSizeChart } from '@/domain/sizeChart';
import { findChainTrack } from '@/domain/tickTrack';
import type { Scan, ScanChain } from '@/types/scan';
import type { Settings } from '@/types/settings';
import type { TickTrack } from '@/types/tickTrack';
import type { ReasonCode } from '@/types/triage';

import { REPORT_PARTIALS, REPORT_TEMPLATE } from './reportTemplate';

const CHART_SIZE = { width: 660, height: 120 };

export interface ReportSubject {
  chain: ScanChain;
  /** All tracks, because one that is not linked to the chain can hold a warning for its person. */
  tracks: TickTrack[];
  settings: Settings;
  now: Date;
}

/** Returns the report's HTML. `photosByScanId` holds base64 JPEG data. */
export function renderReport(
  { chain, tracks, settings, now }: ReportSubject,
  photosByScanId: ReadonlyMap<string, string>,
): string {
  const [firstScan] = chain;
  const track = findChainTrack(tracks, firstScan.id);
  const status = getChainStatus(chain);
  const warnings = getOpenWarnings(chain);
  // A long report repeats these photos on its first page.
  const keyScans = [firstScan, warnings[0]?.scan, getLatestScan(chain)];
  const entries = chain.map((scan) => ({
    ...createEntryView(chain, scan, settings.region),
    scan,
    photoBase64: photosByScanId.get(scan.id),
  }));

  return Mustache.render(
    REPORT_TEMPLATE,
    {
      reminder: DOCTOR_REMINDER,
      exportedAt: formatDateTime(now.toISOString()),
      person: firstScan.personLabel ?? 'Self',
      bodySite: BODY_SITE_LABELS[firstScan.bodySite],
      noticedDate: formatFullDate(getNoticedAt(firstScan).toISOString()),
      tickDates: track && formatTrackDates(track, now),
      status,
      statusTitle: STATUS_TEXT[status].title,
      warnings: warnings.map((warning) => ({
        text: removeEmphasis(REASON_TEXT[warning.reason]),
        date: formatWarningDate(warning, now),
      })),
      exceptions: status === 'self_care' && listExceptions(getLatestScan(chain), tracks),
      advice: removeEmphasis(getStatusAdvice(status, settings.emergencyNumber).join(' ')),
      chart: hasSizeChart(chain) && createChartView(chain),
      keyEntries: chain.length > 2 && entries.filter(({ scan }) => keyScans.includes(scan)),
      entries,
    },
    REPORT_PARTIALS,
  );
}

function listExceptions(scan: Scan, tracks: TickTrack[]): string[] {
  const { tickWarning, urgentSteps } = getSelfCareExceptions(scan, tracks);
  const warnings = tickWarning ? [`${tickWarning.title}. ${tickWarning.detail}`] : [];
  return [...warnings, ...urgentSteps].map(removeEmphasis);
}

function createEntryView(chain: ScanChain, scan: Scan, regionCode: string): object {
  const status = getEntryStatus(chain, scan);
  return {
    status,
    statusTitle: STATUS_TEXT[status].title,
    isReviewed: scan.reviewedReasons.length > 0,
    reasons: scan.triageReasons.map((reason) => formatReason(scan, reason)).join(' '),
    position: formatChainPosition(chain, scan),
    takenAt: formatDateTime(scan.createdAt),
    bodySite: BODY_SITE_LABELS[scan.bodySite],
    age: formatHours(scan.hoursSinceNoticed),
    symptoms: formatSymptoms(scan.symptoms),
    warningSigns: scan.warningSigns.map((sign) => WARNING_SIGN_LABELS[sign]).join('; '),
    size: scan.measurement && formatMarkWidth(scan.measurement.markWidthMm, regionCode),
    note: scan.note,
    unclearMessage: scan.status === 'done' && isUnclear(scan.culprits) && UNCLEAR_MESSAGE,
    causes: scan.culprits.map(
      ({ culpritCode, confidence }) =>
        `${ARTICLES[culpritCode].title} ${formatConfidence(confidence)}`,
    ),
    modelVersion: scan.modelVersion,
  };
}

function formatReason(scan: Scan, reason: ReasonCode): string {
  const text = removeEmphasis(REASON_TEXT[reason]);
  const reportTime = scan.reportTimes?.[reason];
  return reportTime ? `Reported ${formatDayAndMonth(reportTime)}: ${text}` : text;
}

function createChartView(chain: ScanChain): object {
  const layout = getSizeChartLayout(chain, CHART_SIZE);
  return {
    ...CHART_SIZE,
    ...layout,
    caption: SIZE_CHART_CAPTION,
    points: layout.points.map((point) => ({
      ...point,
      size: formatCentimeters(point.widthMm),
      date: formatDayAndMonth(point.scan.createdAt),
    })),
  };
}
