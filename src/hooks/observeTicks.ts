import { exhaustMap, type Observable, timer } from 'rxjs';

/**
 * Emits the result of `readValue` after `initialDelayMs`, then every
 * `intervalMs`. A tick is skipped while the previous read is still pending.
 */
export function observeTicks<Value>(
  readValue: () => Promise<Value>,
  intervalMs: number,
  initialDelayMs: number = intervalMs,
): Observable<Value> {
  return timer(initialDelayMs, intervalMs).pipe(exhaustMap(() => readValue()));
}
