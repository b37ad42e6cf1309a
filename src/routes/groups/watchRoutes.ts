import type { Power } from '../../domain/watch/powers';
import type { ScreenLoaders } from '../screenLoaders';

export type WatchStackParams = {
  WhoCanWatch: undefined;
  PowerApps: { power: Power };
  AppAccess: { packageName: string };
  KnownStalkerware: undefined;
};

export const watchStackScreens: ScreenLoaders<WatchStackParams> = {
  WhoCanWatch: () => import('../../components/screens/WhoCanWatch'),
  PowerApps: () => import('../../components/screens/PowerApps'),
  AppAccess: () => import('../../components/screens/AppAccess'),
  KnownStalkerware: () => import('../../components/screens/KnownStalkerware'),
};
