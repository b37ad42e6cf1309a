import type { SourceMethod } from '../src/probe/FactSource';
import type { SimulatedPhone } from './phones/simulatedPhone';

/** Exposed as `window.sondaPreview`, for browser tests and the console. */
export interface PreviewHandle {
  phone: SimulatedPhone;
  callCounts: Partial<Record<SourceMethod, number>>;
}

declare global {
  interface Window {
    sondaPreview: PreviewHandle;
  }
}
