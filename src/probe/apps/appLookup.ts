import { forkJoin, lastValueFrom } from 'rxjs';
import { createPartialApp } from '../../domain/apps/appDetails';
import type { InstalledApp } from '../../domain/apps/installedApp';
import { createListedApp, createRoleIndex } from '../../domain/apps/listedApp';
import {
  getValueOrNull,
  isKnown,
  type MissingReason,
} from '../../domain/facts';
import type { FactReader } from '../factReader';
import {
  type ComponentCounts,
  componentCountsSchema,
} from '../schemas/apps/packageDetails';
import {
  packageLookupSchema,
  type RawPackage,
} from '../schemas/apps/packageList';
import {
  readAdminPackages,
  readPackageRoles,
  readPackageVisibility,
} from './partialList';
import {
  DETAILS_PAGES,
  LABEL_PAGES,
  readPages,
  SIZE_PAGES,
} from './packagePages';

export interface FoundApp {
  status: 'found';
  app: InstalledApp;
  componentCounts: ComponentCounts;
}

export type AppLookup =
  | FoundApp
  | { status: 'removed' }
  | { status: 'unreadable'; reason: MissingReason };

async function readFoundApp(
  reader: FactReader,
  rawPackage: RawPackage,
): Promise<FoundApp> {
  const [roles, adminPackages, componentCounts] = await Promise.all([
    readPackageRoles(reader),
    readAdminPackages(reader),
    reader.readFields({
      method: 'countPackageComponents',
      args: [rawPackage.packageName],
      schema: componentCountsSchema,
    }),
  ]);
  const listedApp = createListedApp(
    rawPackage,
    createRoleIndex(roles, adminPackages),
  );
  const pages = await lastValueFrom(
    forkJoin([
      readPages(reader, LABEL_PAGES, [listedApp]),
      readPages(reader, DETAILS_PAGES, [listedApp]),
      readPages(reader, SIZE_PAGES, [listedApp]),
    ]),
  );
  const app = createPartialApp(listedApp);
  for (const { fields } of pages.flat()) Object.assign(app, fields);
  return { status: 'found', app, componentCounts };
}

export async function lookUpApp(
  reader: FactReader,
  packageName: string,
): Promise<AppLookup> {
  const response = await reader.readFact({
    method: 'findPackage',
    args: [packageName],
    schema: packageLookupSchema,
  });
  if (!isKnown(response))
    return { status: 'unreadable', reason: response.missing };

  const { packageInfo } = response.value;
  if (isKnown(packageInfo)) return readFoundApp(reader, packageInfo.value);
  if (packageInfo.missing !== 'absent') {
    return { status: 'unreadable', reason: packageInfo.missing };
  }
  // A package that the vendor's filter hides is also reported as not found.
  const { isVendorPermissionGranted } = await readPackageVisibility(reader);
  return getValueOrNull(isVendorPermissionGranted) === false
    ? { status: 'unreadable', reason: 'denied' }
    : { status: 'removed' };
}
