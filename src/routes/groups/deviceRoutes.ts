import type { ScreenLoaders, TabLoaders } from '../screenLoaders';

export type DeviceStackParams = Record<never, never>;

export const deviceStackScreens: ScreenLoaders<DeviceStackParams> = {};

export const deviceTabScreens: TabLoaders = {};
