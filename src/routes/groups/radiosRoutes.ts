import type { ScreenLoaders } from '../screenLoaders';

export type RadiosStackParams = Record<never, never>;

export const radiosStackScreens: ScreenLoaders<RadiosStackParams> = {};
