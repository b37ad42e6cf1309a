import type { CategoryDefinition } from '../CategoryDefinition';
import { bluetoothCategory } from './bluetoothCategory';
import { cellularCategory } from './cellularCategory';
import { simCategory } from './simCategory';
import { wifiCategory } from './wifiCategory';

export const radiosCategories: readonly CategoryDefinition[] = [
  cellularCategory,
  wifiCategory,
  bluetoothCategory,
  simCategory,
];
