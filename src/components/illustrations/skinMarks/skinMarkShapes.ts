import type { SkinMark } from '@/types/content';

/** Coordinates are in a square of 120 units. */
export interface LesionShape {
  kind:
    'flare' | 'patch' | 'ring' | 'papule' | 'wheal' | 'plaque' | 'pustule' | 'vesicle' | 'punctum';
  x: number;
  y: number;
  radius: number;
  /** Defaults to `radius`. */
  radiusY?: number;
  /** Clockwise rotation in degrees. */
  angle?: number;
}

/** Shapes are painted in list order. */
export const SKIN_MARK_SHAPES: Record<SkinMark, readonly LesionShape[]> = {
  mosquito: [
    { kind: 'wheal', x: 45, y: 46, radius: 12 },
    { kind: 'wheal', x: 83, y: 72, radius: 8.5, angle: 30 },
    { kind: 'wheal', x: 48, y: 91, radius: 6, angle: -20 },
  ],
  flea: [
    { kind: 'papule', x: 38, y: 38, radius: 3.7 },
    { kind: 'papule', x: 52, y: 32, radius: 3.3 },
    { kind: 'papule', x: 48, y: 48, radius: 4 },
    { kind: 'papule', x: 72, y: 70, radius: 4 },
    { kind: 'papule', x: 86, y: 66, radius: 3.3 },
    { kind: 'papule', x: 81, y: 82, radius: 3.7 },
    { kind: 'papule', x: 41, y: 80, radius: 3.1 },
  ],
  bedbug: [
    { kind: 'papule', x: 27, y: 84, radius: 4.8 },
    { kind: 'papule', x: 46, y: 66, radius: 5.6 },
    { kind: 'papule', x: 71, y: 58, radius: 5.1 },
    { kind: 'papule', x: 91, y: 37, radius: 5.4 },
  ],
  tick: [{ kind: 'papule', x: 60, y: 60, radius: 7.3 }],
  spider: [
    { kind: 'flare', x: 60, y: 60, radius: 40, radiusY: 35, angle: 25 },
    { kind: 'wheal', x: 60, y: 60, radius: 12, angle: -20 },
    { kind: 'punctum', x: 57, y: 61, radius: 1.1 },
    { kind: 'punctum', x: 61.6, y: 59.5, radius: 1.1 },
  ],
  bee_wasp: [
    { kind: 'flare', x: 60, y: 60, radius: 54, radiusY: 48, angle: -20 },
    { kind: 'wheal', x: 59, y: 60, radius: 19 },
    { kind: 'punctum', x: 61, y: 60, radius: 1.8 },
  ],
  ant: [
    { kind: 'pustule', x: 33, y: 66, radius: 4.6 },
    { kind: 'pustule', x: 39, y: 47, radius: 5.2 },
    { kind: 'pustule', x: 56, y: 36, radius: 4.8 },
    { kind: 'pustule', x: 75, y: 40, radius: 5.4 },
    { kind: 'pustule', x: 87, y: 56, radius: 4.6 },
    { kind: 'pustule', x: 58, y: 86, radius: 4.2 },
    { kind: 'pustule', x: 73, y: 81, radius: 5 },
  ],
  chigger: [
    { kind: 'papule', x: 17, y: 62, radius: 3 },
    { kind: 'papule', x: 28, y: 70, radius: 3.9 },
    { kind: 'papule', x: 35, y: 56, radius: 3.3 },
    { kind: 'papule', x: 45, y: 68, radius: 2.7 },
    { kind: 'papule', x: 53, y: 55, radius: 4.3 },
    { kind: 'papule', x: 59, y: 73, radius: 3.2 },
    { kind: 'papule', x: 66, y: 45, radius: 2.5 },
    { kind: 'papule', x: 69, y: 61, radius: 3.7 },
    { kind: 'papule', x: 81, y: 51, radius: 3.2 },
    { kind: 'papule', x: 86, y: 65, radius: 4 },
    { kind: 'papule', x: 96, y: 46, radius: 2.7 },
    { kind: 'papule', x: 103, y: 57, radius: 3.4 },
  ],
  contact_rash: [
    { kind: 'flare', x: 58, y: 60, radius: 52, radiusY: 30, angle: -44 },
    { kind: 'patch', x: 52, y: 52, radius: 48, radiusY: 8, angle: -47 },
    { kind: 'patch', x: 74, y: 76, radius: 33, radiusY: 6.5, angle: -38 },
    { kind: 'vesicle', x: 31, y: 75, radius: 2.4 },
    { kind: 'vesicle', x: 38, y: 66, radius: 3.4 },
    { kind: 'vesicle', x: 46, y: 60, radius: 2.3 },
    { kind: 'vesicle', x: 52, y: 51, radius: 4.4, radiusY: 3.5, angle: -47 },
    { kind: 'vesicle', x: 62, y: 42, radius: 2.8 },
    { kind: 'vesicle', x: 70, y: 32, radius: 2.4 },
    { kind: 'vesicle', x: 62, y: 85, radius: 2.3 },
    { kind: 'vesicle', x: 72, y: 78, radius: 3.4 },
    { kind: 'vesicle', x: 79, y: 71, radius: 2 },
    { kind: 'vesicle', x: 86, y: 67, radius: 2.6 },
  ],
  hives_welt: [
    { kind: 'plaque', x: 42, y: 40, radius: 20, radiusY: 18, angle: -15 },
    { kind: 'plaque', x: 79, y: 81, radius: 21, radiusY: 15, angle: 150 },
    { kind: 'plaque', x: 90, y: 37, radius: 9, angle: 70 },
    { kind: 'plaque', x: 30, y: 85, radius: 10, angle: 220 },
  ],
  other: [
    { kind: 'flare', x: 54, y: 57, radius: 38, radiusY: 26, angle: -30 },
    { kind: 'flare', x: 74, y: 70, radius: 20, radiusY: 16, angle: 20 },
    { kind: 'flare', x: 42, y: 74, radius: 14, radiusY: 11 },
  ],
  bullseye: [
    { kind: 'ring', x: 60, y: 60, radius: 49, radiusY: 45, angle: -20 },
    { kind: 'flare', x: 60, y: 60, radius: 8 },
    { kind: 'punctum', x: 60, y: 60, radius: 1.5 },
  ],
  lyme_patch: [
    { kind: 'patch', x: 60, y: 60, radius: 50, radiusY: 40, angle: -28 },
    { kind: 'flare', x: 60, y: 60, radius: 5 },
    { kind: 'punctum', x: 60, y: 60, radius: 1.4 },
  ],
};
