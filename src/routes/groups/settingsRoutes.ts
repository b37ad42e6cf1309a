import type { ScreenLoaders, TabLoaders } from '../screenLoaders';

export type SettingsStackParams = { About: undefined };

export const settingsStackScreens: ScreenLoaders<SettingsStackParams> = {
  About: () => import('../../components/screens/About'),
};

export const settingsTabScreens: TabLoaders = {
  Settings: () => import('../../components/screens/Settings'),
};
