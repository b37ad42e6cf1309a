import type { WatchSource } from '../../../src/probe/watch/WatchSource';
import type { SimulatedPhone } from '../simulatedPhone';

export const createWatchSource: (
  phone: SimulatedPhone,
) => WatchSource = () => ({});
