import { keepLines } from '../../../domain/capture/textFilters';
import {
  keepFact,
  keepFields,
  keepList,
  keepScalar,
  keepScalarFact,
  keepTextFact,
  keepTextListFact,
} from '../../../domain/capture/valueFilters';
import type { AllowList } from './AllowList';

const ALLOWED_CPUINFO_KEYS = [
  'processor',
  'Processor',
  'model name',
  'Features',
  'flags',
  'CPU implementer',
  'CPU architecture',
  'CPU variant',
  'CPU part',
  'CPU revision',
  'Hardware',
];

export const CPU_ALLOW_LIST: AllowList = {
  readCpuIdentity: keepFields({
    cpuinfo: keepFact(keepLines(ALLOWED_CPUINFO_KEYS)),
    socManufacturer: keepTextFact,
    socModel: keepTextFact,
    buildHardware: keepTextFact,
    abis: keepTextListFact,
  }),
  readCpuLists: keepFields({
    possibleCpus: keepTextFact,
    onlineCpus: keepTextFact,
    configuredCpuCount: keepScalarFact,
  }),
};

const keepCoreSample = keepFields({
  frequencyKhz: keepScalarFact,
  idleTimesUs: keepFact(keepList(keepScalar)),
  timeInState: keepTextFact,
});

/** The methods that take the core count. */
export const CPU_CORE_ALLOW_LIST: AllowList = {
  readCpuCores: keepList(
    keepFields({
      relatedCpus: keepTextFact,
      minFrequencyKhz: keepScalarFact,
      maxFrequencyKhz: keepScalarFact,
    }),
  ),
  readCpuCaches: keepList(
    keepFields({
      level: keepTextFact,
      type: keepTextFact,
      size: keepTextFact,
      sharedCpus: keepTextFact,
    }),
  ),
  readCpuPolicy: keepFields({
    governors: keepFact(keepList(keepTextFact)),
    thermalStatus: keepScalarFact,
  }),
  readCpuSamplePair: keepList(
    keepFields({
      timestampUs: keepScalar,
      onlineCpus: keepTextFact,
      cores: keepList(keepCoreSample),
    }),
  ),
};
