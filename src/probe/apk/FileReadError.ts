import { type Fact, isKnown, type MissingReason } from '../../domain/facts';

export type FileReadFailure =
  MissingReason | 'noSpace' | 'sizeExceeded' | 'damagedData' | 'cancelled';

/** The bytes of a file could not be obtained. Their format may be valid. */
export class FileReadError extends Error {
  constructor(readonly reason: FileReadFailure) {
    super(`File read failed: ${reason}`);
  }
}

export function requireFileFact<Value>(fact: Fact<Value>): Value {
  if (!isKnown(fact)) throw new FileReadError(fact.missing);
  return fact.value;
}
