import type { FC } from 'react';
import type { SimulatedPhone } from '../phones/simulatedPhone';

export const AppsControls: FC<{ phone: SimulatedPhone }> = () => null;
