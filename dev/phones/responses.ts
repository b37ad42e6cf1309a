import type { Fact, MissingReason } from '../../src/domain/facts';
import type { FactJson } from '../../src/probe/sourceTypes';

/** Mirrors Kotlin's `readFact`: `null` and `undefined` are absent. */
export function createFact<Value>(
  value: Value | null | undefined,
): Fact<Value> {
  return value === null || value === undefined
    ? { missing: 'absent' }
    : { value };
}

export async function respondWithValue<Value>(value: Value | null): FactJson {
  return JSON.stringify(createFact(value));
}

export async function respondWithMissing(
  missing: Exclude<MissingReason, 'timeout'>,
  detail?: string,
): FactJson {
  return JSON.stringify({ missing, detail });
}

export function simulateLatency(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}
