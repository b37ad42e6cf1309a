import type { ApkSource } from '../../../src/probe/apk/ApkSource';
import type { SimulatedPhone } from '../simulatedPhone';

export const createApkSource: (phone: SimulatedPhone) => ApkSource = () => ({});
