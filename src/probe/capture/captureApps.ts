import {
  concat,
  defer,
  map,
  type Observable,
  of,
  reduce,
  switchMap,
} from 'rxjs';
import { z } from 'zod';
import type { CapturedFacts } from '../../domain/capture/capture';
import { getValueOrNull, isKnown } from '../../domain/facts';
import { readPageFacts } from '../apps/packagePages';
import type { FactReader } from '../factReader';
import {
  packageListSchema,
  type RawPackage,
} from '../schemas/apps/packageList';
import { defineFact } from '../schemas/defineFact';
import { APPS_ALLOW_LIST, PACKAGE_PAGE_ALLOW_LIST } from './allowList/apps';
import { captureMethods } from './captureMethods';

const rawFactsSchema = z.record(z.string(), z.unknown());

/** A page of any kind, with its facts left unvalidated. */
const rawPageSchema = z.object({
  packages: rawFactsSchema,
  protectionLevels: rawFactsSchema.catch({}),
});

type RawPage = z.infer<typeof rawPageSchema>;

/** Merges all pages into one. Each package of a failed page has its reason. */
function capturePages(
  reader: FactReader,
  method: keyof typeof PACKAGE_PAGE_ALLOW_LIST,
  packages: RawPackage[],
): Observable<CapturedFacts> {
  const emptyPage: RawPage = { packages: {}, protectionLevels: {} };
  const filterPage = PACKAGE_PAGE_ALLOW_LIST[method];
  return readPageFacts(
    reader,
    { method, schema: rawPageSchema },
    packages,
  ).pipe(
    reduce((mergedPage, { pageApps, page }) => {
      if (isKnown(page)) {
        Object.assign(mergedPage.packages, page.value.packages);
        Object.assign(mergedPage.protectionLevels, page.value.protectionLevels);
      } else {
        for (const app of pageApps) mergedPage.packages[app.packageName] = page;
      }
      return mergedPage;
    }, emptyPage),
    map(mergedPage => ({ [method]: { value: filterPage(mergedPage) } })),
  );
}

function listValidPackages({ listPackages }: CapturedFacts): RawPackage[] {
  const packageList = defineFact(packageListSchema).parse(listPackages);
  return (getValueOrNull(packageList) ?? []).filter(entry => entry !== null);
}

/** Emits, in parts, every allowed fact that names a package. */
export function captureApps(reader: FactReader): Observable<CapturedFacts> {
  return defer(() => captureMethods(reader, APPS_ALLOW_LIST)).pipe(
    switchMap(listFacts => {
      const packages = listValidPackages(listFacts);
      return concat(
        of(listFacts),
        capturePages(reader, 'readPackageLabels', packages),
        capturePages(reader, 'readPackageDetails', packages),
        capturePages(reader, 'readPackageSizes', packages),
      );
    }),
  );
}
