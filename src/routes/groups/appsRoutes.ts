import type { ScreenLoaders, TabLoaders } from '../screenLoaders';

export type AppsStackParams = { AppDetail: { packageName: string } };

export const appsStackScreens: ScreenLoaders<AppsStackParams> = {
  AppDetail: () => import('../../components/screens/AppDetail'),
};

export const appsTabScreens: TabLoaders = {
  Apps: () => import('../../components/screens/Apps'),
};
