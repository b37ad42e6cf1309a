import type { CategoryDefinition } from '../CategoryDefinition';
import { batteryCategory } from './batteryCategory';
import { cpuCategory } from './cpuCategory';
import { displayCategory } from './displayCategory';
import { gpuCategory } from './gpuCategory';
import { osCategory } from './osCategory';
import { ramCategory } from './ramCategory';
import { sensorsCategory } from './sensorsCategory';
import { storageCategory } from './storageCategory';

export const hardwareCategories: readonly CategoryDefinition[] = [
  cpuCategory,
  gpuCategory,
  ramCategory,
  osCategory,
  storageCategory,
  sensorsCategory,
  batteryCategory,
  displayCategory,
];
