import type { RawCoreSample } from '../../../probe/schemas/hardware/cpu';
import { clampNumber } from '../../clampNumber';
import { getValueOrNull } from '../../facts';
import { calculateSum } from '../collections';
import type { CoreLayout } from './cpuLayout';

/** One online core at the start and the end of a sampling interval. */
export interface CoreInterval {
  layout: CoreLayout;
  start: RawCoreSample;
  end: RawCoreSample;
  durationUs: number;
}

function normalizeFrequency(
  frequencyKhz: number | null,
  minKhz: number | null,
  maxKhz: number | null,
): number | null {
  if (frequencyKhz === null || minKhz === null || maxKhz === null) return null;
  if (maxKhz <= minKhz) return null;
  return clampNumber((frequencyKhz - minKhz) / (maxKhz - minKhz), 0, 1);
}

function getIdleTimeUs({ idleTimesUs }: RawCoreSample): number | null {
  const stateTimesUs = idleTimesUs && getValueOrNull(idleTimesUs);
  return stateTimesUs && calculateSum(stateTimesUs);
}

/** Returns null if a counter is unreadable or was reset. */
export function calculateIdleDeltaUs(interval: CoreInterval): number | null {
  const startUs = getIdleTimeUs(interval.start);
  const endUs = getIdleTimeUs(interval.end);
  if (startUs === null || endUs === null || endUs < startUs) return null;
  return endUs - startUs;
}

/** The position of the current frequency within the core's range, 0 to 1. */
export function calculateClockLoad({
  layout,
  end,
}: CoreInterval): number | null {
  return normalizeFrequency(
    getValueOrNull(end.frequencyKhz),
    layout.minFrequencyKhz,
    layout.maxFrequencyKhz,
  );
}

/** The fraction of the interval that the core spent outside its idle states. */
export function calculateIdleTimeLoad(interval: CoreInterval): number | null {
  const idleDeltaUs = calculateIdleDeltaUs(interval);
  if (idleDeltaUs === null) return null;
  // The counter advances only on wake-up, so it is constant both for a core
  // that was never idle and for one that was always idle.
  if (idleDeltaUs === 0) return calculateClockLoad(interval);
  return clampNumber(1 - idleDeltaUs / interval.durationUs, 0, 1);
}

/** Parses `time_in_state`: one "kHz ticks" line per frequency. */
function parseTicksByFrequency({
  timeInState,
}: RawCoreSample): Map<number, number> {
  const text = timeInState && getValueOrNull(timeInState);
  const numbers = text?.match(/\d+/g) ?? [];
  const ticksByFrequency = new Map<number, number>();
  for (let index = 0; index + 1 < numbers.length; index += 2) {
    ticksByFrequency.set(Number(numbers[index]), Number(numbers[index + 1]));
  }
  return ticksByFrequency;
}

/** The position of the interval's mean frequency within the core's range. */
export function calculateResidencyLoad(interval: CoreInterval): number | null {
  const startTicks = parseTicksByFrequency(interval.start);
  const endTicks = parseTicksByFrequency(interval.end);
  let totalTicks = 0;
  let weightedFrequencySum = 0;
  for (const [frequencyKhz, ticks] of endTicks) {
    const tickDelta = ticks - (startTicks.get(frequencyKhz) ?? ticks);
    if (tickDelta < 0) return null;
    totalTicks += tickDelta;
    weightedFrequencySum += tickDelta * frequencyKhz;
  }
  if (totalTicks === 0) return null;
  return normalizeFrequency(
    weightedFrequencySum / totalTicks,
    Math.min(...endTicks.keys()),
    Math.max(...endTicks.keys()),
  );
}
