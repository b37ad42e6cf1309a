import type { FC } from 'react';
import type { SimulatedPhone } from '../phones/simulatedPhone';

export const ApkControls: FC<{ phone: SimulatedPhone }> = () => null;
