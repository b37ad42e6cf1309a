import type { FactJson } from '../../src/probe/sourceTypes';
import { respondWithMissing } from './responses';

export const FAULT_KINDS = ['throw', 'hang', 'denied', 'invalid'] as const;

export type FaultKind = (typeof FAULT_KINDS)[number];

export function respondWithFault(kind: FaultKind, method: string): FactJson {
  switch (kind) {
    case 'throw':
      return Promise.reject(new Error(`${method} failed: DeadObjectException`));
    case 'hang':
      return new Promise(() => {});
    case 'denied':
      return respondWithMissing('denied', 'SecurityException');
    case 'invalid':
      return Promise.resolve('{"value":[[-1,"?"]]}');
  }
}
