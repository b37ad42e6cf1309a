import type { FC } from 'react';
import type { SimulatedPhone } from '../phones/simulatedPhone';

export const HardwareControls: FC<{ phone: SimulatedPhone }> = () => null;
