export interface ChartPoint {
  x: number;
  /** `null` leaves a gap in the line. */
  y: number | null;
}

export type AxisRange = readonly [minimum: number, maximum: number];

interface ChartFrame {
  width: number;
  height: number;
  /** Margin that keeps strokes and markers inside the drawing. */
  inset: number;
  xRange: AxisRange;
  yRange: AxisRange;
}

interface Pixel {
  x: number;
  y: number;
}

function normalizeValue(value: number, [minimum, maximum]: AxisRange): number {
  return maximum === minimum ? 0.5 : (value - minimum) / (maximum - minimum);
}

/** Projects `points` to pixels and splits them at each gap. */
export function projectSegments(
  points: readonly ChartPoint[],
  frame: ChartFrame,
): Pixel[][] {
  const plotWidth = frame.width - 2 * frame.inset;
  const plotHeight = frame.height - 2 * frame.inset;
  let currentSegment: Pixel[] = [];
  const segments = [currentSegment];
  for (const { x, y } of points) {
    if (y === null) {
      currentSegment = [];
      segments.push(currentSegment);
      continue;
    }
    currentSegment.push({
      x: frame.inset + plotWidth * normalizeValue(x, frame.xRange),
      y: frame.inset + plotHeight * (1 - normalizeValue(y, frame.yRange)),
    });
  }
  return segments.filter(segment => segment.length > 0);
}

function formatPolyline(segment: readonly Pixel[]): string {
  return `M${segment.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

export function createLinePath(segments: readonly Pixel[][]): string {
  // `h0` makes a one-point segment visible as a round cap.
  return segments.map(segment => `${formatPolyline(segment)}h0`).join('');
}

export function createAreaPath(
  segments: readonly Pixel[][],
  baselineY: number,
): string {
  return segments
    .map(
      segment =>
        `${formatPolyline(segment)}V${baselineY}H${segment[0]?.x.toFixed(1)}Z`,
    )
    .join('');
}
