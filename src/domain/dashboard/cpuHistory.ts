export const CPU_HISTORY_SPAN_MS = 60_000;

// Timers drift, so a sample counts as missed only after most of a second interval.
const MAX_CONTINUOUS_INTERVAL_RATIO = 1.8;

export interface CpuSample {
  timeMs: number;
  /** `null` marks a gap: a failed read, or a pause in sampling. */
  usagePct: number | null;
}

/** Appends `sample`, marks a pause before it and drops samples outside the span. */
export function appendCpuSample(
  history: readonly CpuSample[],
  sample: CpuSample,
  intervalMs: number,
): CpuSample[] {
  // An age is negative after the system clock is set back.
  const samples = history.filter(({ timeMs }) => {
    const ageMs = sample.timeMs - timeMs;
    return ageMs > 0 && ageMs <= CPU_HISTORY_SPAN_MS;
  });
  const previousSample = samples[samples.length - 1];
  if (
    previousSample !== undefined &&
    sample.timeMs - previousSample.timeMs >
      intervalMs * MAX_CONTINUOUS_INTERVAL_RATIO
  ) {
    samples.push({
      timeMs: previousSample.timeMs + intervalMs,
      usagePct: null,
    });
  }
  samples.push(sample);
  return samples;
}
