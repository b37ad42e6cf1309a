import type { RadiosSource } from '../../../src/probe/radios/RadiosSource';
import type { SimulatedPhone } from '../simulatedPhone';

export const createRadiosSource: (
  phone: SimulatedPhone,
) => RadiosSource = () => ({});
