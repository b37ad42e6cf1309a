import type { InstalledApp } from '../apps/installedApp';
import { getValueOrNull } from '../facts';
import { resolveAppGrants } from './appGrants';
import type { GrantFacts } from './appSurvey';
import { BIT_BY_POWER, encodePowerMask } from './powerMask';
import type { Power } from './powers';
import { indexServiceGrants } from './serviceGrants';

/** Returns `null` if a fact that could confer `power` was not read. */
type PowerMatcher = (app: InstalledApp, power: Power) => boolean | null;

export function createPowerMatcher({
  services,
  sdk,
}: GrantFacts): PowerMatcher {
  const serviceGrants = indexServiceGrants(services);
  const deviceSdk = getValueOrNull(sdk);
  // A caller tests every power of one app in turn, so the last app is cached.
  let cachedApp: InstalledApp | null = null;
  let powerMask = 0;
  let unreadPowerMask = 0;

  return (app, power) => {
    if (app !== cachedApp) {
      const appGrants = resolveAppGrants(app, serviceGrants, deviceSdk);
      cachedApp = app;
      powerMask = encodePowerMask(appGrants.grants);
      unreadPowerMask = encodePowerMask(appGrants.unreadGrants);
    }
    const bit = BIT_BY_POWER[power];
    if (powerMask & bit) return true;
    return unreadPowerMask & bit ? null : false;
  };
}
