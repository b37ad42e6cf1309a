import { createPartialApp } from '../../domain/apps/appDetails';
import { type AppList, findListGaps } from '../../domain/apps/appList';
import { createListedApp, createRoleIndex } from '../../domain/apps/listedApp';
import { type Fact, mapFact } from '../../domain/facts';
import type { FactReader } from '../factReader';
import {
  packageListSchema,
  packageNamesSchema,
  packageRolesSchema,
  packageVisibilitySchema,
  type RawPackageRoles,
  type RawVisibility,
} from '../schemas/apps/packageList';

export function readAdminPackages(reader: FactReader): Promise<Fact<string[]>> {
  return reader.readFact({
    method: 'listAdminPackages',
    schema: packageNamesSchema,
  });
}

export function readPackageRoles(reader: FactReader): Promise<RawPackageRoles> {
  return reader.readFields({
    method: 'readPackageRoles',
    schema: packageRolesSchema,
  });
}

export function readPackageVisibility(
  reader: FactReader,
): Promise<RawVisibility> {
  return reader.readFields({
    method: 'readPackageVisibility',
    schema: packageVisibilitySchema,
  });
}

/** Reads the list without the labels, details and sizes, which are slow. */
export async function readPartialList(reader: FactReader): Promise<AppList> {
  const [packages, adminPackages, roles, visibility] = await Promise.all([
    reader.readFact({ method: 'listPackages', schema: packageListSchema }),
    readAdminPackages(reader),
    readPackageRoles(reader),
    readPackageVisibility(reader),
  ]);
  const roleIndex = createRoleIndex(roles, adminPackages);
  const gaps = findListGaps(packages, roles.launcherPackages, visibility);
  return {
    apps: mapFact(packages, entries =>
      entries
        .filter(entry => entry !== null)
        .map(entry => createPartialApp(createListedApp(entry, roleIndex))),
    ),
    adminPackages,
    launcherPackages: roles.launcherPackages,
    isFull: gaps.length === 0,
    gaps,
  };
}
