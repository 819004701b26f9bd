import type { Point, Size } from '@/types/geometry';
import type { Scan, ScanChain } from '@/types/scan';

const PADDING = { horizontal: 30, top: 26, bottom: 26 };
const MIN_LABEL_SPACING = 52;

interface PlottedPoint extends Point {
  scan: Scan;
  widthMm: number;
}

export interface SizeChartLayout {
  points: (PlottedPoint & { hasLabel: boolean })[];
  baselineY: number;
  /** SVG path data. */
  linePath: string;
  areaPath: string;
}

export function hasSizeChart(chain: ScanChain): boolean {
  return chain.filter((scan) => scan.measurement).length >= 2;
}

/** Plots width against time, with the width axis starting at zero. Requires `hasSizeChart`. */
export function getSizeChartLayout(chain: ScanChain, size: Size): SizeChartLayout {
  const samples = chain.flatMap((scan) =>
    scan.measurement
      ? { scan, widthMm: scan.measurement.markWidthMm, time: Date.parse(scan.createdAt) }
      : [],
  );
  const startTime = Math.min(...samples.map(({ time }) => time));
  const durationMs = Math.max(1, ...samples.map(({ time }) => time - startTime));
  const maxWidthMm = Math.max(...samples.map(({ widthMm }) => widthMm));
  const plotWidth = size.width - 2 * PADDING.horizontal;
  const baselineY = size.height - PADDING.bottom;

  const points = samples.map(({ scan, widthMm, time }) => ({
    scan,
    widthMm,
    x: PADDING.horizontal + ((time - startTime) / durationMs) * plotWidth,
    y: baselineY - (widthMm / maxWidthMm) * (baselineY - PADDING.top),
  }));
  const labeledPoints = selectLabeledPoints(points);
  const linePath = `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;

  return {
    points: points.map((point) => ({ ...point, hasLabel: labeledPoints.includes(point) })),
    baselineY,
    linePath,
    areaPath: `${linePath}V${baselineY}H${PADDING.horizontal}Z`,
  };
}

/** Where labels would overlap, the widest measurement keeps its label, and then the newest. */
function selectLabeledPoints(points: PlottedPoint[]): PlottedPoint[] {
  const selectedPoints = [
    points.reduce((widest, point) => (point.widthMm >= widest.widthMm ? point : widest)),
  ];
  for (const point of [...points].reverse()) {
    const hasRoom = selectedPoints.every(({ x }) => Math.abs(x - point.x) >= MIN_LABEL_SPACING);
    if (hasRoom) selectedPoints.push(point);
  }
  return selectedPoints;
}
