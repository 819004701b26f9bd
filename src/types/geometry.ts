import * as v from 'valibot';

export const sizeSchema = v.object({ width: v.number(), height: v.number() });
export type Size = v.InferOutput<typeof sizeSchema>;

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` locate the top-left corner. */
export type Rectangle = Point & Size;

export const circleSchema = v.object({
  centerX: v.number(),
  centerY: v.number(),
  diameter: v.number(),
});
export type Circle = v.InferOutput<typeof circleSchema>;
