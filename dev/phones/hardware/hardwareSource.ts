import type { HardwareSource } from '../../../src/probe/hardware/HardwareSource';
import type { SimulatedPhone } from '../simulatedPhone';

export const createHardwareSource: (
  phone: SimulatedPhone,
) => HardwareSource = () => ({});
