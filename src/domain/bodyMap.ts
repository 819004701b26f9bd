import type { BodySite } from '@/types/api';
import type { Point } from '@/types/geometry';

export type BodySide = 'front' | 'back';

export const BODY_MAP_SIZE = { width: 124, height: 258 };

/** A site, a distance from the midline and a distance from the top, in drawing units. */
type Anchor = readonly [BodySite, number, number];

const SHARED_ANCHORS: Anchor[] = [
  ['neck', 0, 45],
  ['arm', 30, 65],
  ['arm', 33, 92],
  ['arm', 41, 118],
  ['hand', 49, 141],
  ['groin', 0, 132],
  ['leg', 13, 154],
  ['leg', 12, 216],
  ['ankle_foot', 13, 242],
];

const ANCHORS: Record<BodySide, Anchor[]> = {
  front: [
    ['head', 0, 4],
    ['face', 0, 28],
    ['chest', 10, 68],
    ['abdomen', 8, 108],
    ...SHARED_ANCHORS,
  ],
  back: [
    ['head', 0, 26],
    ['back', 10, 68],
    ['back', 8, 108],
    ['groin', 13, 132],
    ...SHARED_ANCHORS,
  ],
};

/** Uses the nearest anchor, so that a tap beside a small region still selects it. */
export function findNearestBodySite(side: BodySide, { x, y }: Point): BodySite {
  const midlineDistance = Math.abs(x - BODY_MAP_SIZE.width / 2);
  const getDistance = ([, anchorX, anchorY]: Anchor): number =>
    Math.hypot(anchorX - midlineDistance, anchorY - y);
  const [bodySite] = ANCHORS[side].reduce((nearest, anchor) =>
    getDistance(anchor) < getDistance(nearest) ? anchor : nearest,
  );
  return bodySite;
}
