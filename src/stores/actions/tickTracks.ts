import { randomUUID } from 'expo-crypto';

import { getCalendarDate } from '@/domain/calendarDate';
import { addCheckIn, applyTrackDetails, createTickTrack } from '@/domain/tickTrack';
import { applyTickReport } from '@/domain/tickTriage';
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
  if (track.scanId)
    await updateScan(track.scanId, (scan) => applyTickReport(scan, report, isReported));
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
