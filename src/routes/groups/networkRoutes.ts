import type { ScreenLoaders } from '../screenLoaders';

export type NetworkStackParams = Record<never, never>;

export const networkStackScreens: ScreenLoaders<NetworkStackParams> = {};
