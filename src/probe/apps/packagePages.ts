import { from, map, mergeMap, type Observable, bufferCount } from 'rxjs';
import {
  createAppDetails,
  createAppLabel,
  createAppSize,
  createMissingDetails,
  MISSING_SIZE,
} from '../../domain/apps/appDetails';
import type { InstalledApp, ListedApp } from '../../domain/apps/installedApp';
import { type Fact, getValueOrNull, isKnown } from '../../domain/facts';
import { getOwnValue } from '../../domain/getOwnValue';
import type { FactReader } from '../factReader';
import {
  detailsPageSchema,
  labelPageSchema,
  sizePageSchema,
} from '../schemas/apps/packageDetails';
import type { z } from 'zod';

const PAGE_SIZE = 40;
const PAGE_TIMEOUT_MS = 6000;
const CONCURRENT_PAGE_COUNT = 2;
const MAX_CONSECUTIVE_TIMEOUTS = 2;

/** One kind of slow fact, and the fields of an app that it fills. */
interface PageKind<Page> {
  method: 'readPackageLabels' | 'readPackageDetails' | 'readPackageSizes';
  schema: z.ZodType<Page>;
  createFields(app: ListedApp, page: Fact<Page>): Partial<InstalledApp>;
}

export interface AppUpdate {
  packageName: string;
  fields: Partial<InstalledApp>;
}

function findEntry<Entry>(
  page: Fact<{ packages: Record<string, Fact<Entry>> }>,
  packageName: string,
): Fact<Entry> {
  if (!isKnown(page)) return page;
  return (
    getOwnValue(page.value.packages, packageName) ?? {
      missing: 'error',
      detail: 'Not in the response',
    }
  );
}

export const LABEL_PAGES: PageKind<z.infer<typeof labelPageSchema>> = {
  method: 'readPackageLabels',
  schema: labelPageSchema,
  createFields: ({ packageName }, page) => ({
    label: createAppLabel(packageName, findEntry(page, packageName)),
  }),
};

export const DETAILS_PAGES: PageKind<z.infer<typeof detailsPageSchema>> = {
  method: 'readPackageDetails',
  schema: detailsPageSchema,
  createFields({ packageName, isSystem }, page) {
    const entry = findEntry(page, packageName);
    if (!isKnown(entry)) return createMissingDetails(entry);
    const protectionLevels = getValueOrNull(page)?.protectionLevels ?? {};
    return createAppDetails(entry.value, protectionLevels, isSystem);
  },
};

export const SIZE_PAGES: PageKind<z.infer<typeof sizePageSchema>> = {
  method: 'readPackageSizes',
  schema: sizePageSchema,
  createFields({ packageName }, page) {
    const entry = findEntry(page, packageName);
    return isKnown(entry) ? createAppSize(entry.value) : MISSING_SIZE;
  },
};

/** Calls `method` for `apps` in pages, emitting each response with its apps. */
export function readPageFacts<Page, App extends { packageName: string }>(
  reader: FactReader,
  { method, schema }: Pick<PageKind<Page>, 'method' | 'schema'>,
  apps: readonly App[],
): Observable<{ pageApps: App[]; page: Fact<Page> }> {
  let consecutiveTimeoutCount = 0;

  async function readPage(pageApps: App[]): Promise<Fact<Page>> {
    // Further calls would only queue behind the blocked Android threads.
    if (consecutiveTimeoutCount >= MAX_CONSECUTIVE_TIMEOUTS) {
      return { missing: 'timeout' };
    }
    const page = await reader.readFact({
      method,
      args: [pageApps.map(app => app.packageName)],
      schema,
      timeoutMs: PAGE_TIMEOUT_MS,
    });
    const hasTimedOut = !isKnown(page) && page.missing === 'timeout';
    consecutiveTimeoutCount = hasTimedOut ? consecutiveTimeoutCount + 1 : 0;
    return page;
  }

  return from(apps).pipe(
    bufferCount(PAGE_SIZE),
    mergeMap(
      async pageApps => ({ pageApps, page: await readPage(pageApps) }),
      CONCURRENT_PAGE_COUNT,
    ),
  );
}

/** Reads one kind of fact for `apps`, emitting each page's updates. */
export function readPages<Page>(
  reader: FactReader,
  pageKind: PageKind<Page>,
  apps: readonly ListedApp[],
): Observable<AppUpdate[]> {
  return readPageFacts(reader, pageKind, apps).pipe(
    map(({ pageApps, page }) =>
      pageApps.map(app => ({
        packageName: app.packageName,
        fields: pageKind.createFields(app, page),
      })),
    ),
  );
}
