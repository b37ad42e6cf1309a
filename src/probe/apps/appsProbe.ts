import type { Observable } from 'rxjs';
import { z } from 'zod';
import type { AppCounts, AppList } from '../../domain/apps/appList';
import { isAppOpAllowed } from '../../domain/apps/specialAccess';
import { getValueOrNull, isKnown } from '../../domain/facts';
import type { ProbeContext } from '../ProbeContext';
import { iconUriSchema } from '../schemas/apps/packageDetails';
import { usageAccessSchema } from '../schemas/apps/packageList';
import { type AppLookup, lookUpApp } from './appLookup';
import type { AppListSnapshot } from './packageReader';

// A fast scroll queues many icons ahead of the visible ones.
const ICON_TIMEOUT_MS = 20_000;

export interface AppsProbe {
  /** A fresh read of every app, without sizes. */
  listApps(): Promise<AppList>;
  /** The same list in growing snapshots, with sizes. */
  observeApps(): Observable<AppListSnapshot>;
  /** Emits when a package is added, removed or changed. */
  observePackageChanges(): Observable<unknown>;
  getAppCounts(): Promise<AppCounts | null>;
  getApp(packageName: string): Promise<AppLookup>;
  /** Resolves to a `data:` URI. */
  getAppIcon(packageName: string): Promise<string | null>;
  getUsageAccess(): Promise<boolean | null>;
}

export function createAppsProbe({
  reader,
  packageReader,
}: ProbeContext): AppsProbe {
  return {
    listApps: packageReader.readAppList,
    observeApps: packageReader.observeAppList,
    observePackageChanges: () =>
      reader.observeEvent('onPackagesChanged', z.unknown()),
    getAppCounts: packageReader.readAppCounts,
    getApp: packageName => lookUpApp(reader, packageName),
    async getAppIcon(packageName) {
      const iconUri = await reader.readFact({
        method: 'readPackageIcon',
        args: [packageName],
        schema: iconUriSchema,
        timeoutMs: ICON_TIMEOUT_MS,
      });
      return getValueOrNull(iconUri);
    },
    async getUsageAccess() {
      const access = await reader.readFact({
        method: 'readUsageAccess',
        schema: usageAccessSchema,
      });
      if (!isKnown(access)) return null;
      return isAppOpAllowed(
        access.value.mode,
        access.value.isPermissionGranted,
      );
    },
  };
}
