import { APK_SCENARIOS } from './apkScenarios';
import { APP_SCENARIOS } from './appScenarios';
import { DEVICE_SCENARIOS } from './deviceScenarios';
import { NETWORK_SCENARIOS } from './networkScenarios';
import { SECURITY_SCENARIOS } from './securityScenarios';

export const SCENARIOS = {
  ...APK_SCENARIOS,
  ...APP_SCENARIOS,
  ...DEVICE_SCENARIOS,
  ...NETWORK_SCENARIOS,
  ...SECURITY_SCENARIOS,
};
