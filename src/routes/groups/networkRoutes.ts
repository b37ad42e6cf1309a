import type { ScreenLoaders } from '../screenLoaders';

export type NetworkStackParams = {
  NetworkScan: undefined;
  SavedScans: undefined;
  SavedScan: { scanId: string };
};

export const networkStackScreens: ScreenLoaders<NetworkStackParams> = {
  NetworkScan: () => import('../../components/screens/NetworkScan'),
  SavedScans: () => import('../../components/screens/SavedScans'),
  SavedScan: () => import('../../components/screens/SavedScan'),
};
