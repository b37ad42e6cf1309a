import { defer, type Observable, switchMap } from 'rxjs';
import type { Capture, CaptureOptions } from '../../domain/capture/capture';
import type { ProbeContext } from '../ProbeContext';

export interface CaptureProbe {
  /** Emits one diagnostic capture. Unsubscribing stops further native calls. */
  capturePhone(options: CaptureOptions): Observable<Capture>;
}

export function createCaptureProbe({ reader }: ProbeContext): CaptureProbe {
  return {
    capturePhone: options =>
      defer(() => import('./capturePhone')).pipe(
        switchMap(({ capturePhone }) => capturePhone(reader, options)),
      ),
  };
}
