import type { FC } from 'react';
import type { SimulatedPhone } from '../phones/simulatedPhone';

export const AuditControls: FC<{ phone: SimulatedPhone }> = () => null;
