import type { Point, Size } from '@/types/geometry';
import type { Scan, ScanChain } from '@/types/scan';

const PADDING = { horizontal: 30, top: 26, bottom: 26 };
const MIN_LABEL_SPACING = 56;

export interface SizeChartPoint extends Point {
  scan: Scan;
  widthMm: number;
  hasLabel: boolean;
}

export interface SizeChartLayout {
  points: SizeChartPoint[];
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
  const left = PADDING.horizontal;
  const right = size.width - PADDING.horizontal;
  const baselineY = size.height - PADDING.bottom;

  let previousLabelX = -Infinity;
  const points = samples.map(({ scan, widthMm, time }, index) => {
    const x = left + ((time - startTime) / durationMs) * (right - left);
    const y = baselineY - (widthMm / maxWidthMm) * (baselineY - PADDING.top);
    const isLast = index === samples.length - 1;
    const hasLabel = isLast || Math.min(x - previousLabelX, right - x) >= MIN_LABEL_SPACING;
    if (hasLabel) previousLabelX = x;
    return { x, y, scan, widthMm, hasLabel };
  });

  const linePath = `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  return { points, baselineY, linePath, areaPath: `${linePath}V${baselineY}H${left}Z` };
}
