import type { NetworkSource } from '../../../src/probe/network/NetworkSource';
import type { SimulatedPhone } from '../simulatedPhone';

export const createNetworkSource: (
  phone: SimulatedPhone,
) => NetworkSource = () => ({});
