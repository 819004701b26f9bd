import { randomUUID } from 'expo-crypto';

import { getCalendarDate } from '@/domain/calendarDate';
import { addReport, applyTrackReports, withdrawReport } from '@/domain/tickReports';
import { addCheckIn, applyTrackDetails, createTickTrack } from '@/domain/tickTrack';
import type { TickSign, TickTrack, TickTrackDetails } from '@/types/tickTrack';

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

export function linkTrackScan(track: TickTrack, scanId: string): Promise<void> {
  return saveTrackAndScan({ ...track, scanId });
}

export async function editTrack(track: TickTrack, details: TickTrackDetails): Promise<void> {
  const personLabel = await registerPerson(details.personLabel);
  await tickTrackStore.saveItems([applyTrackDetails(track, { ...details, personLabel })]);
}

export function recordCheckIn(track: TickTrack): Promise<void> {
  return tickTrackStore.saveItems([addCheckIn(track, new Date())]);
}

export function reportSign(track: TickTrack, sign: TickSign): Promise<void> {
  const now = new Date();
  return saveTrackAndScan(addReport(addCheckIn(track, now), sign, now));
}

export function withdrawSign(track: TickTrack, sign: TickSign): Promise<void> {
  return saveTrackAndScan(withdrawReport(track, sign));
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

/** The scan is written first, so that a failed write cannot leave it below the track's level. */
async function saveTrackAndScan(track: TickTrack): Promise<void> {
  if (track.scanId) await updateScan(track.scanId, (scan) => applyTrackReports(scan, track));
  await tickTrackStore.saveItems([track]);
}
