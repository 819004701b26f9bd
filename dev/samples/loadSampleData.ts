import { subDays } from 'date-fns/subDays';
import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';

import { getInitialCircles } from '@/domain/measurementGeometry';
import { applyResult, createPendingScan } from '@/domain/scanTransitions';
import { getInitialTrackDetails } from '@/domain/tickTrack';
import { isTickResult } from '@/domain/tickTriage';
import { registerPerson } from '@/stores/actions/persons';
import { startTrack } from '@/stores/actions/tickTracks';
import { scanStore } from '@/stores/scanStore';
import type { Measurement, Scan } from '@/types/scan';
import type { FileStorage } from '@/types/services';

import { SAMPLE_CHAINS, type SampleScan } from './sampleScans';

const IMAGE_SIZE = { width: 640, height: 640 };
const COIN_WIDTH_MM = 24.26;

export async function loadSampleData(fileStorage: FileStorage): Promise<void> {
  for (const samples of SAMPLE_CHAINS) {
    let parentScanId: string | null = null;
    for (const sample of samples) {
      const scan = await createSampleScan(fileStorage, sample, parentScanId);
      await scanStore.saveItems([scan]);
      if (isTickResult(scan)) await startTrack(scan.id, getInitialTrackDetails(scan, new Date()));
      parentScanId ??= scan.id;
    }
  }
}

async function createSampleScan(
  fileStorage: FileStorage,
  { photoAsset, ageDays, answers, confidences, markWidthMm }: SampleScan,
  parentScanId: string | null,
): Promise<Scan> {
  const id = randomUUID();
  const createdAt = subDays(new Date(), ageDays);
  const asset = await Asset.fromModule(photoAsset).downloadAsync();
  const scan = createPendingScan(
    {
      bodySite: 'other',
      hoursSinceNoticed: 6,
      symptoms: [],
      warningSigns: [],
      note: null,
      ...answers,
      id,
      personLabel: await registerPerson(answers.personLabel ?? null),
      createdAt: createdAt.toISOString(),
      imageLocalUri: await fileStorage.savePhoto(asset.localUri ?? asset.uri, id),
      imageSize: IMAGE_SIZE,
      parentScanId,
      measurement: markWidthMm ? createMeasurement(markWidthMm) : undefined,
    },
    createdAt,
  );
  if (!confidences) return scan;

  return applyResult(scan, {
    scanId: id,
    quality: 'good',
    qualityReason: null,
    modelVersion: 'sample',
    triage: 'self_care',
    triageReasons: [],
    culprits: confidences.map(([culpritCode, confidence]) => ({
      culpritCode,
      confidence,
      conceptId: null,
    })),
  });
}

function createMeasurement(markWidthMm: number): Measurement {
  const { referenceCircle, markCircle } = getInitialCircles(IMAGE_SIZE);
  const diameter = (referenceCircle.diameter * markWidthMm) / COIN_WIDTH_MM;
  return {
    referenceCircle,
    markCircle: { ...markCircle, diameter },
    referenceWidthMm: COIN_WIDTH_MM,
    markWidthMm,
  };
}
