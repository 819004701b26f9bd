import type { CulpritCode } from '@/types/api';
import type { ScanAnswers } from '@/types/scan';

export interface SampleScan {
  /** A Metro asset id. */
  photoAsset: number;
  ageDays: number;
  answers: Partial<ScanAnswers>;
  /** Absent for a scan that is still pending. */
  confidences?: [CulpritCode, number][];
  markWidthMm?: number;
}

/** Each inner list is a first scan and its follow-ups. The photos are drawings. */
export const SAMPLE_CHAINS: SampleScan[][] = [
  [
    {
      photoAsset: require('./flea.jpg'),
      ageDays: 4,
      answers: { bodySite: 'ankle_foot', symptoms: ['itch'], note: 'After the dog park' },
      confidences: [
        ['flea', 0.62],
        ['bedbug', 0.19],
        ['mosquito', 0.11],
        ['chigger', 0.06],
      ],
      markWidthMm: 14,
    },
    {
      photoAsset: require('./flea.jpg'),
      ageDays: 2,
      answers: { bodySite: 'ankle_foot', hoursSinceNoticed: 54, symptoms: ['itch'] },
      confidences: [['flea', 0.58]],
      markWidthMm: 12,
    },
    {
      photoAsset: require('./flea-fading.jpg'),
      ageDays: 0,
      answers: { bodySite: 'ankle_foot', hoursSinceNoticed: 102 },
      confidences: [['flea', 0.51]],
      markWidthMm: 7,
    },
  ],
  [
    {
      photoAsset: require('./patch.jpg'),
      ageDays: 3,
      answers: { bodySite: 'arm', personLabel: 'Maya', symptoms: ['itch'] },
      confidences: [
        ['contact_rash', 0.3],
        ['hives_welt', 0.24],
        ['spider', 0.17],
        ['other', 0.14],
      ],
    },
  ],
  [
    {
      photoAsset: require('./tick.jpg'),
      ageDays: 7,
      answers: { bodySite: 'leg', hoursSinceNoticed: 0 },
      confidences: [
        ['tick', 0.71],
        ['mosquito', 0.12],
      ],
    },
  ],
  [
    {
      photoAsset: require('./bedbug.jpg'),
      ageDays: 8,
      answers: { bodySite: 'back', personLabel: 'Sam', symptoms: ['itch'] },
    },
  ],
  [
    {
      photoAsset: require('./mosquito.jpg'),
      ageDays: 12,
      answers: { bodySite: 'neck', personLabel: 'Sam', symptoms: ['itch'] },
      confidences: [
        ['mosquito', 0.77],
        ['hives_welt', 0.09],
      ],
    },
  ],
];
