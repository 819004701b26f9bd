import { randomUUID } from 'expo-crypto';

import { getCalendarDate } from '@/domain/calendarDate';
import { addCheckIn, applyTrackDetails, createTickTrack, getOpenReports } from '@/domain/tickTrack';
import { addTickReport, removeTickReport } from '@/domain/tickTriage';
import type { TickReport, TickTrack, TickTrackDetails } from '@/types/tickTrack';

import { updateScan } from '../scanStore';
import { tickTrackStore } from '../tickTrackStore';
import { reapplyMeasurementRules } from './measurements';
import { registerPerson } from './persons';

/** Returns the new track's id. */
export async function startTrack(
  scanId: string | null,
  details: TickTrackDetails,
): Promise<string> {
  const personLabel = await registerPerson(details.personLabel);
  const track = createTickTrack(randomUUID(), scanId, { ...details, personLabel });
  await tickTrackStore.saveItems([track]);
  if (scanId) await reapplyMeasurementRules(scanId);
  return track.id;
}

/** Makes `scanId` the track's first scan, and copies the track's open reports to it. */
export async function linkTrackScan(track: TickTrack, scanId: string): Promise<void> {
  for (const report of getOpenReports(track)) {
    await updateScan(scanId, (scan) => addTickReport(scan, report, new Date()));
  }
  await tickTrackStore.saveItems([{ ...track, scanId }]);
}

export async function editTrack(track: TickTrack, details: TickTrackDetails): Promise<void> {
  const personLabel = await registerPerson(details.personLabel);
  await tickTrackStore.saveItems([applyTrackDetails(track, { ...details, personLabel })]);
}

export function recordCheckIn(track: TickTrack): Promise<void> {
  return tickTrackStore.saveItems([addCheckIn(track, new Date())]);
}

export async function setTrackReport(
  track: TickTrack,
  report: TickReport,
  isReported: boolean,
): Promise<void> {
  const updatedTrack = { ...addCheckIn(track, new Date()), [report]: isReported };
  // The scan is written first, so that a failed write cannot leave it below the track's level.
  if (track.scanId) {
    await updateScan(track.scanId, (scan) =>
      isReported ? addTickReport(scan, report, new Date()) : removeTickReport(scan, report),
    );
  }
  await tickTrackStore.saveItems([updatedTrack]);
}

export function endTrack(track: TickTrack): Promise<void> {
  return tickTrackStore.saveItems([{ ...track, endDate: getCalendarDate(new Date()) }]);
}

export function resumeTrack(track: TickTrack): Promise<void> {
  return tickTrackStore.saveItems([{ ...track, endDate: null }]);
}

export function deleteTrack(track: TickTrack): Promise<void> {
  return tickTrackStore.deleteItems([track.id]);
}
