import type { ActivitySource } from '../../../src/probe/apk/ApkSource';
import type { RawActivity } from '../../../src/probe/schemas/apk/packages';
import { findSimulatedApp } from '../apps/appsState';
import type { SimulatedApp } from '../apps/simulatedApp';
import { createFact, respondWithMissing, respondWithValue } from '../responses';
import type { SimulatedPhone } from '../simulatedPhone';
import { logActivity } from '../system/systemState';

function createActivities(app: SimulatedApp): RawActivity[] {
  const createActivity = (
    name: string,
    label: string | null,
    overrides?: Partial<RawActivity>,
  ): RawActivity => ({
    className: `${app.packageName}.${name}`,
    label: createFact(label),
    isExported: true,
    permission: null,
    isPermissionHeld: null,
    ...overrides,
  });
  const restrictedActivities = [
    createActivity('AccountActivity', 'Account', { isExported: false }),
    createActivity('DiagnosticsActivity', 'Diagnostics', {
      permission: 'android.permission.DUMP',
      isPermissionHeld: false,
    }),
  ];
  if (app.launcherActivity !== 'enabled') return restrictedActivities;
  return [
    createActivity('MainActivity', app.label),
    createActivity('settings.SettingsActivity', 'Settings'),
    createActivity('share.ShareActivity', 'Share'),
    ...restrictedActivities,
  ];
}

export function createActivitySource(phone: SimulatedPhone): ActivitySource {
  return {
    readActivities(packageName) {
      const app = findSimulatedApp(phone, packageName);
      return respondWithValue(app === undefined ? null : createActivities(app));
    },
    launchActivity(packageName, className) {
      if (phone.apk.getState().areLaunchesRefused)
        return respondWithMissing('denied', 'SecurityException');
      if (findSimulatedApp(phone, packageName) === undefined)
        return respondWithMissing('error', 'ActivityNotFoundException');
      logActivity(phone, {
        title: 'Started activity',
        text: `${packageName}/${className}`,
      });
      return respondWithValue(true);
    },
  };
}
