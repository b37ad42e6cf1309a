import type { InstalledApp } from '../apps/installedApp';
import { getValueOrNull } from '../facts';
import { type AppGrants, resolveAppGrants } from './appGrants';
import type { GrantFacts } from './appSurvey';
import { hasPower, type Power } from './powers';
import { indexServiceGrants } from './serviceGrants';

/** Returns `null` if a fact that could confer `power` was not read. */
type PowerMatcher = (app: InstalledApp, power: Power) => boolean | null;

export function createPowerMatcher({
  services,
  sdk,
}: GrantFacts): PowerMatcher {
  const serviceGrants = indexServiceGrants(services);
  const grantsByApp = new WeakMap<InstalledApp, AppGrants>();
  return (app, power) => {
    let appGrants = grantsByApp.get(app);
    if (appGrants === undefined) {
      appGrants = resolveAppGrants(app, serviceGrants, getValueOrNull(sdk));
      grantsByApp.set(app, appGrants);
    }
    if (hasPower(appGrants.grants, power)) return true;
    return hasPower(appGrants.unreadGrants, power) ? null : false;
  };
}
