import type { PhoneProfile } from '../profiles';
import { GALAXY_S23 } from './models/galaxyS23';
import type { HardwareModel } from './models/HardwareModel';
import { ONEPLUS_9_PRO } from './models/onePlus9Pro';
import { PIXEL_8 } from './models/pixel8';

export interface HardwareState {
  model: HardwareModel;
  /** While set, every CPU fact that this `/proc/cpuinfo` lacks is absent. */
  loadedCpuinfo: string | null;
  cpuLoadPct: number;
  offlineCoreIndexes: number[];
  isCharging: boolean;
  sensorListenerCount: number;
}

const MODELS_BY_PROFILE: Partial<Record<PhoneProfile, HardwareModel>> = {
  managed: GALAXY_S23,
  rooted: ONEPLUS_9_PRO,
};

export function createHardwareState(profile: PhoneProfile): HardwareState {
  return {
    model: MODELS_BY_PROFILE[profile] ?? PIXEL_8,
    loadedCpuinfo: null,
    cpuLoadPct: 30,
    offlineCoreIndexes: profile === 'rooted' ? [4] : [],
    isCharging: false,
    sensorListenerCount: 0,
  };
}
