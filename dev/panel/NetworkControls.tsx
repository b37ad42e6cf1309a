import type { FC } from 'react';
import type { SimulatedPhone } from '../phones/simulatedPhone';

export const NetworkControls: FC<{ phone: SimulatedPhone }> = () => null;
