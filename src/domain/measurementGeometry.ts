import type { Circle, Point, Size } from '@/types/geometry';
import type { Measurement } from '@/types/scan';

// Circles are in image pixels. `scale` is display points per image pixel.

const MIN_DIAMETER_PX = 4;

export const CIRCLE_NAMES = ['referenceCircle', 'markCircle'] as const;
export type CircleName = (typeof CIRCLE_NAMES)[number];
export type MeasurementCircles = Pick<Measurement, CircleName>;

/** The largest scale at which the whole image fits inside `bounds`. */
export function getDisplayScale(imageSize: Size, bounds: Size): number {
  return Math.min(bounds.width / imageSize.width, bounds.height / imageSize.height);
}

export function getInitialCircles({ width, height }: Size): MeasurementCircles {
  const shortEdge = Math.min(width, height);
  return {
    referenceCircle: { centerX: width * 0.22, centerY: height * 0.76, diameter: shortEdge * 0.2 },
    markCircle: { centerX: width * 0.5, centerY: height * 0.45, diameter: shortEdge * 0.3 },
  };
}

/** Moves the circle by `translation` display points, keeping its center on the image. */
export function moveCircle(
  circle: Circle,
  translation: Point,
  scale: number,
  imageSize: Size,
): Circle {
  return {
    ...circle,
    centerX: clamp(circle.centerX + translation.x / scale, 0, imageSize.width),
    centerY: clamp(circle.centerY + translation.y / scale, 0, imageSize.height),
  };
}

/** Changes the radius by `radiusChange` display points, keeping the center fixed. */
export function resizeCircle(
  circle: Circle,
  radiusChange: number,
  scale: number,
  imageSize: Size,
): Circle {
  const diameter = circle.diameter + (2 * radiusChange) / scale;
  const maxDiameter = Math.max(imageSize.width, imageSize.height);
  return { ...circle, diameter: clamp(diameter, MIN_DIAMETER_PX, maxDiameter) };
}

/** A diagonal unit vector toward the image's far corner, which keeps the handle on the image. */
export function getHandleDirection(circle: Circle, imageSize: Size): Point {
  return {
    x: circle.centerX <= imageSize.width / 2 ? Math.SQRT1_2 : -Math.SQRT1_2,
    y: circle.centerY <= imageSize.height / 2 ? Math.SQRT1_2 : -Math.SQRT1_2,
  };
}

/** The component of `translation` along the unit vector `direction`. */
export function projectTranslation(translation: Point, direction: Point): number {
  return translation.x * direction.x + translation.y * direction.y;
}

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}
