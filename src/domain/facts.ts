/** `timeout` is assigned in TypeScript; Kotlin reports the other three. */
export type MissingReason = 'absent' | 'denied' | 'error' | 'timeout';

interface KnownFact<Value> {
  value: Value;
}

export interface MissingFact {
  missing: MissingReason;
  /** Exception class and message, or the validation failure. */
  detail?: string;
}

/** A value read from the phone, or the reason why there is none. */
export type Fact<Value> = KnownFact<Value> | MissingFact;

/** The `DeviceProbe` result for a field whose runtime permission is denied. */
export interface Denied {
  denied: true;
}

export const DENIED: Denied = { denied: true };

export function isKnown<Value>(fact: Fact<Value>): fact is KnownFact<Value> {
  return 'value' in fact;
}

export function isDenied(result: unknown): result is Denied {
  return typeof result === 'object' && result !== null && 'denied' in result;
}

export function getValueOrNull<Value>(fact: Fact<Value>): Value | null {
  return isKnown(fact) ? fact.value : null;
}

export function mapFact<Input, Output>(
  fact: Fact<Input>,
  transform: (value: Input) => Output,
): Fact<Output> {
  return isKnown(fact) ? { value: transform(fact.value) } : fact;
}
