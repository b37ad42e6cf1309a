import type { FC } from 'react';
import type { SimulatedPhone } from '../phones/simulatedPhone';

export const RadiosControls: FC<{ phone: SimulatedPhone }> = () => null;
