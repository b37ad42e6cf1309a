import type { ScreenLoaders, TabLoaders } from '../screenLoaders';

export type AppsStackParams = Record<never, never>;

export const appsStackScreens: ScreenLoaders<AppsStackParams> = {};

export const appsTabScreens: TabLoaders = {};
