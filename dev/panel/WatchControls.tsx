import type { FC } from 'react';
import type { SimulatedPhone } from '../phones/simulatedPhone';

export const WatchControls: FC<{ phone: SimulatedPhone }> = () => null;
