import type { AppList } from '../../domain/apps/appList';
import type { InstalledApp } from '../../domain/apps/installedApp';
import { getValueOrNull, mapFact } from '../../domain/facts';
import type { AppUpdate } from './packagePages';

/** The slow fields last read for each package, and the install they describe. */
export type FieldCache = Map<
  string,
  { updatedAt: string | null; fields: Partial<InstalledApp> }
>;

/** Merges pages into a partial list. An unchanged app keeps its object identity. */
export class AppListBuilder {
  updateCount = 0;
  private readonly appsByName = new Map<string, InstalledApp>();

  constructor(
    private readonly partialList: AppList,
    private readonly fieldCache: FieldCache,
  ) {
    for (const app of getValueOrNull(partialList.apps) ?? []) {
      this.appsByName.set(app.packageName, app);
    }
  }

  applyCachedFields(): void {
    this.appsByName.forEach((app, packageName) => {
      const fields = this.findCachedFields(app);
      if (fields !== null)
        this.appsByName.set(packageName, { ...app, ...fields });
    });
  }

  applyUpdates(updates: readonly AppUpdate[]): void {
    for (const { packageName, fields } of updates) {
      const app = this.appsByName.get(packageName);
      if (app === undefined) continue;
      this.appsByName.set(packageName, { ...app, ...fields });
      this.fieldCache.set(packageName, {
        updatedAt: app.updatedAt,
        fields: { ...this.findCachedFields(app), ...fields },
      });
    }
    this.updateCount += updates.length;
  }

  buildList(): AppList {
    const apps = mapFact(this.partialList.apps, () => [
      ...this.appsByName.values(),
    ]);
    return { ...this.partialList, apps };
  }

  private findCachedFields(app: InstalledApp): Partial<InstalledApp> | null {
    const entry = this.fieldCache.get(app.packageName);
    return entry?.updatedAt === app.updatedAt ? entry.fields : null;
  }
}
