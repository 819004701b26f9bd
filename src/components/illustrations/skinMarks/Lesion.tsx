import type { ComponentType, ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { LesionShape } from './skinMarkShapes';
import type { SkinPalette } from './skinPalettes';
import { type GradientStop, RadialFill } from '../parts/fills';
import { FLARE_STOPS } from '../parts/gradients';
import { Stroke } from '../parts/strokes';

/** Each kind is drawn around the origin with this radius, then scaled to `LesionShape.radius`. */
const BASE_RADIUS = 10;

const PAPULE_PATH = 'M-10 0A10 9 0 0 1 10 0A10 9 0 0 1 -10 0Z';
const WHEAL_PATH = 'M-11 0C-11 -5 -7 -7 -3 -8.5C2 -11 9 -8 10 -3C12 3 8 6 4 8C-2 11 -11 7 -11 0Z';
const PLAQUE_PATH =
  'M-11 0C-12 -6 -6 -9 -2 -7.5C1 -6.5 3 -10 7 -8C11 -6 9 -2 10.5 1C12 6 6 9 2 7.5C-1 6.5 -3 9.5 -7 7.5C-10 6 -10.5 3 -11 0Z';

const PATCH_STOPS: readonly GradientStop[] = [
  { offset: 0, opacity: 0.58 },
  { offset: 0.76, opacity: 0.54 },
  { offset: 1, opacity: 0 },
];

const RING_STOPS: readonly GradientStop[] = [
  { offset: 0, opacity: 0.85 },
  { offset: 0.2, opacity: 0.7 },
  { offset: 0.36, opacity: 0.08 },
  { offset: 0.54, opacity: 0.08 },
  { offset: 0.72, opacity: 0.62 },
  { offset: 0.82, opacity: 0.6 },
  { offset: 1, opacity: 0 },
];

interface PaletteProps {
  palette: SkinPalette;
}

interface ErythemaProps extends PaletteProps {
  stops?: readonly GradientStop[];
  radius?: number;
}

function Erythema({
  palette,
  stops = FLARE_STOPS,
  radius = BASE_RADIUS,
}: ErythemaProps): ReactElement {
  return (
    <RadialFill color={palette.flare} stops={stops}>
      <Circle r={radius} />
    </RadialFill>
  );
}

function Swelling({ palette, d }: PaletteProps & { d: string }): ReactElement {
  const shadingStops = [
    { offset: 0, opacity: 0.5 },
    { offset: 0.7, opacity: 0.18 },
    { offset: 1, opacity: 0.15, color: palette.flare },
  ];

  return (
    <>
      <Stroke d={d} color={palette.flare} width={2.4} opacity={0.12} />
      <Path d={d} fill={palette.swelling} fillOpacity={0.7} />
      <RadialFill color={palette.highlight} stops={shadingStops} cx="38%" cy="32%" r="72%">
        <Path d={d} />
      </RadialFill>
    </>
  );
}

function Papule({ palette }: PaletteProps): ReactElement {
  return (
    <>
      <Erythema palette={palette} radius={24} />
      <Swelling palette={palette} d={PAPULE_PATH} />
      <Circle r={1.6} fill={palette.punctum} fillOpacity={0.55} />
    </>
  );
}

const LESION_DRAWINGS: Record<LesionShape['kind'], ComponentType<PaletteProps>> = {
  flare: Erythema,
  patch: ({ palette }) => <Erythema palette={palette} stops={PATCH_STOPS} />,
  ring: ({ palette }) => <Erythema palette={palette} stops={RING_STOPS} />,
  papule: Papule,
  wheal: ({ palette }) => (
    <>
      <Erythema palette={palette} radius={21} />
      <Swelling palette={palette} d={WHEAL_PATH} />
      <Circle cx={1} r={0.6} fill={palette.punctum} fillOpacity={0.55} />
    </>
  ),
  plaque: ({ palette }) => (
    <>
      <Erythema palette={palette} radius={18} />
      <Swelling palette={palette} d={PLAQUE_PATH} />
    </>
  ),
  pustule: ({ palette }) => (
    <>
      <Papule palette={palette} />
      <Circle r={5} fill={palette.fluid} />
    </>
  ),
  vesicle: ({ palette }) => (
    <>
      <Circle cx={1} cy={2} r={11} fill={palette.punctum} fillOpacity={0.3} />
      <Circle r={BASE_RADIUS} fill={palette.highlight} fillOpacity={0.85} />
      <Circle cx={-3} cy={-3.5} r={2.6} fill={palette.fluid} />
    </>
  ),
  punctum: ({ palette }) => <Circle r={BASE_RADIUS} fill={palette.punctum} />,
};

export function Lesion({ shape, palette }: PaletteProps & { shape: LesionShape }): ReactElement {
  const { kind, x, y, radius, radiusY = radius, angle = 0 } = shape;
  const Drawing = LESION_DRAWINGS[kind];
  const scale = `${radius / BASE_RADIUS} ${radiusY / BASE_RADIUS}`;

  return (
    <G transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale})`}>
      <Drawing palette={palette} />
    </G>
  );
}
