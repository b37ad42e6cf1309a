import type { CategoryId } from '../../categories/CategoryDefinition';
import type { ScreenLoaders, TabLoaders } from '../screenLoaders';

export type DeviceStackParams = { CategoryDetail: { categoryId: CategoryId } };

export const deviceStackScreens: ScreenLoaders<DeviceStackParams> = {
  CategoryDetail: () => import('../../components/screens/CategoryDetail'),
};

export const deviceTabScreens: TabLoaders = {
  Dashboard: () => import('../../components/screens/Dashboard'),
  Device: () => import('../../components/screens/CategoryList'),
};
