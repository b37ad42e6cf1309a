import {
  concat,
  defer,
  map,
  merge,
  type Observable,
  endWith,
  sampleTime,
  startWith,
  switchMap,
  tap,
} from 'rxjs';
import {
  type AppCounts,
  type AppList,
  countApps,
} from '../../domain/apps/appList';
import { getValueOrNull } from '../../domain/facts';
import type { FactReader } from '../factReader';
import { AppListBuilder, type FieldCache } from './AppListBuilder';
import { readPartialList } from './partialList';
import {
  DETAILS_PAGES,
  LABEL_PAGES,
  readPages,
  SIZE_PAGES,
} from './packagePages';

const SNAPSHOT_INTERVAL_MS = 250;

export interface AppListSnapshot {
  list: AppList;
  /** The share of labels, details and sizes read so far, from 0 to 1. */
  progress: number;
}

/** The one reader of installed apps. No method rejects. */
export interface PackageReader {
  /** Reads only the partial list. */
  readAppCounts(): Promise<AppCounts | null>;
  /** Rereads every field, except sizes, which no check needs. */
  readAppList(): Promise<AppList>;
  /**
   * Emits the partial list, then each update, and completes. Until its page is
   * read again, an app keeps the slow fields of the previous read.
   */
  observeAppList(): Observable<AppListSnapshot>;
}

export function createPackageReader(reader: FactReader): PackageReader {
  const fieldCache: FieldCache = new Map();

  async function readAppList(): Promise<AppList> {
    const partialList = await readPartialList(reader);
    const apps = getValueOrNull(partialList.apps) ?? [];
    const builder = new AppListBuilder(partialList, fieldCache);
    await merge(
      readPages(reader, LABEL_PAGES, apps),
      readPages(reader, DETAILS_PAGES, apps),
    ).forEach(updates => builder.applyUpdates(updates));
    return builder.buildList();
  }

  function observeSlowFields(
    partialList: AppList,
  ): Observable<AppListSnapshot> {
    const apps = getValueOrNull(partialList.apps) ?? [];
    const builder = new AppListBuilder(partialList, fieldCache);
    builder.applyCachedFields();
    // Labels come first because search and the default order depend on them.
    const pageStreams = [
      readPages(reader, LABEL_PAGES, apps),
      readPages(reader, DETAILS_PAGES, apps),
      readPages(reader, SIZE_PAGES, apps),
    ];
    const expectedUpdateCount = apps.length * pageStreams.length;
    return concat(...pageStreams).pipe(
      tap(updates => builder.applyUpdates(updates)),
      sampleTime(SNAPSHOT_INTERVAL_MS),
      startWith(null),
      endWith(null),
      map(() => ({
        list: builder.buildList(),
        progress:
          apps.length === 0 ? 1 : builder.updateCount / expectedUpdateCount,
      })),
    );
  }

  return {
    readAppCounts: async () => countApps(await readPartialList(reader)),
    readAppList,
    observeAppList: () =>
      defer(() => readPartialList(reader)).pipe(switchMap(observeSlowFields)),
  };
}
