import type { ScreenLoaders } from '../screenLoaders';

export type ApkStackParams = Record<never, never>;

export const apkStackScreens: ScreenLoaders<ApkStackParams> = {};
