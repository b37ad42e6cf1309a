import type { FC } from 'react';
import type { SimulatedPhone } from '../phones/simulatedPhone';

export const AttestationControls: FC<{ phone: SimulatedPhone }> = () => null;
