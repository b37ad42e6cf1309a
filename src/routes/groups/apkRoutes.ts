import type { ScreenLoaders } from '../screenLoaders';

export type ApkStackParams = {
  ApkExplorer: undefined;
  ApkDetail: { uri: string; name: string | null };
  /** Without a package, the screen first asks for an app. */
  CustomRun: { packageName: string } | undefined;
};

export const apkStackScreens: ScreenLoaders<ApkStackParams> = {
  ApkExplorer: () => import('../../components/screens/ApkExplorer'),
  ApkDetail: () => import('../../components/screens/ApkDetail'),
  CustomRun: () => import('../../components/screens/CustomRun'),
};
