import { useState } from 'react';

import { getRegionCoins } from '@/content/coins';
import {
  type LengthUnit,
  type MeasurementOutcome,
  measureMark,
  parseWidthMm,
} from '@/domain/measurement';
import {
  type CircleName,
  getInitialCircles,
  type MeasurementCircles,
} from '@/domain/measurementGeometry';
import type { Coin } from '@/types/content';
import type { Circle } from '@/types/geometry';
import type { Scan } from '@/types/scan';

import { useSetting } from './useSetting';

interface ReferenceChoice {
  /** Null selects the typed width. */
  coin: Coin | null;
  widthText: string;
  unit: LengthUnit;
}

export interface MeasurementEditor {
  circles: MeasurementCircles;
  activeCircle: CircleName;
  selectCircle: (name: CircleName) => void;
  updateCircle: (name: CircleName, update: (circle: Circle) => Circle) => void;
  coins: readonly Coin[];
  reference: ReferenceChoice;
  updateReference: (changes: Partial<ReferenceChoice>) => void;
  outcome: MeasurementOutcome;
  hasChanges: boolean;
  clearHasChanges: () => void;
}

export function useMeasurementEditor({ measurement, imageSize }: Scan): MeasurementEditor {
  const coins = getRegionCoins(useSetting('region'));
  const [fittedCircles, setFittedCircles] = useState<Partial<MeasurementCircles>>(
    measurement ?? {},
  );
  const [hasChanges, setHasChanges] = useState(false);
  const [activeCircle, selectCircle] = useState<CircleName>('referenceCircle');
  const [reference, setReference] = useState(() =>
    getInitialReference(coins, measurement?.referenceWidthMm),
  );

  const initialCircles = getInitialCircles(imageSize);
  const referenceWidthMm =
    reference.coin?.diameterMm ?? parseWidthMm(reference.widthText, reference.unit);

  return {
    circles: { ...initialCircles, ...fittedCircles },
    activeCircle,
    selectCircle,
    updateCircle(name, update) {
      setHasChanges(true);
      setFittedCircles((circles) => ({
        ...circles,
        [name]: update(circles[name] ?? initialCircles[name]),
      }));
    },
    coins,
    reference,
    updateReference(changes) {
      setHasChanges(true);
      setReference({ ...reference, ...changes });
    },
    hasChanges,
    clearHasChanges: () => setHasChanges(false),
    outcome: measureMark({ ...fittedCircles, referenceWidthMm }),
  };
}

function getInitialReference(coins: readonly Coin[], savedWidthMm?: number): ReferenceChoice {
  if (savedWidthMm === undefined) return { coin: coins[0] ?? null, widthText: '', unit: 'mm' };

  const coin = coins.find(({ diameterMm }) => diameterMm === savedWidthMm) ?? null;
  return { coin, widthText: coin ? '' : String(Number(savedWidthMm.toFixed(2))), unit: 'mm' };
}
