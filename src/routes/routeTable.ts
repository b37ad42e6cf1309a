import type { NavigatorScreenParams } from '@react-navigation/native';
import { type ApkStackParams, apkStackScreens } from './groups/apkRoutes';
import {
  type AppsStackParams,
  appsStackScreens,
  appsTabScreens,
} from './groups/appsRoutes';
import {
  type AttestationStackParams,
  attestationStackScreens,
} from './groups/attestationRoutes';
import {
  type AuditStackParams,
  auditStackScreens,
  auditTabScreens,
} from './groups/auditRoutes';
import {
  type DeviceStackParams,
  deviceStackScreens,
  deviceTabScreens,
} from './groups/deviceRoutes';
import {
  type HardwareStackParams,
  hardwareStackScreens,
} from './groups/hardwareRoutes';
import {
  type NetworkStackParams,
  networkStackScreens,
} from './groups/networkRoutes';
import {
  type RadiosStackParams,
  radiosStackScreens,
} from './groups/radiosRoutes';
import {
  type SettingsStackParams,
  settingsStackScreens,
  settingsTabScreens,
} from './groups/settingsRoutes';
import { type WatchStackParams, watchStackScreens } from './groups/watchRoutes';
import type { ScreenLoaders, TabLoaders, TabName } from './screenLoaders';

export type TabParams = Record<TabName, undefined>;

export type DetailParams = ApkStackParams &
  AppsStackParams &
  AttestationStackParams &
  AuditStackParams &
  DeviceStackParams &
  HardwareStackParams &
  NetworkStackParams &
  RadiosStackParams &
  SettingsStackParams &
  WatchStackParams;

export type RootStackParams = DetailParams & {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};

export const STACK_SCREENS: ScreenLoaders<DetailParams> = {
  ...apkStackScreens,
  ...appsStackScreens,
  ...attestationStackScreens,
  ...auditStackScreens,
  ...deviceStackScreens,
  ...hardwareStackScreens,
  ...networkStackScreens,
  ...radiosStackScreens,
  ...settingsStackScreens,
  ...watchStackScreens,
};

export const TAB_SCREENS: TabLoaders = {
  ...deviceTabScreens,
  ...appsTabScreens,
  ...auditTabScreens,
  ...settingsTabScreens,
};
