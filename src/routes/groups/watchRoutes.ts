import type { ScreenLoaders } from '../screenLoaders';

export type WatchStackParams = Record<never, never>;

export const watchStackScreens: ScreenLoaders<WatchStackParams> = {};
