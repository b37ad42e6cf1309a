import type { ScreenLoaders } from '../screenLoaders';

export type HardwareStackParams = { SensorDetail: { sensorIndex: number } };

export const hardwareStackScreens: ScreenLoaders<HardwareStackParams> = {
  SensorDetail: () => import('../../components/screens/SensorDetail'),
};
