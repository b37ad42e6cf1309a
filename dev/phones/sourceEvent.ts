import type { Observable } from 'rxjs';
import type { SourceEvent } from '../../src/probe/sourceTypes';

/** Exposes `payload$` with the signature of a native event emitter. */
export function createSourceEvent(payload$: Observable<unknown>): SourceEvent {
  return listener => {
    const subscription = payload$.subscribe(payload =>
      listener(JSON.stringify(payload)),
    );
    return { remove: () => subscription.unsubscribe() };
  };
}
