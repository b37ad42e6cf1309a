import type { ScreenLoaders } from '../screenLoaders';

export type HardwareStackParams = Record<never, never>;

export const hardwareStackScreens: ScreenLoaders<HardwareStackParams> = {};
