import { z } from 'zod';
import type { CapturedFacts } from '../../../src/domain/capture/capture';
import {
  type Fact,
  getValueOrNull,
  isKnown,
  mapFact,
} from '../../../src/domain/facts';
import type { SourceMethod } from '../../../src/probe/FactSource';
import type { FactJson } from '../../../src/probe/sourceTypes';
import { respondWithFault } from '../faults';
import { createFact } from '../responses';

const ABSENT_FACT: Fact<unknown> = { missing: 'absent' };

const timeoutFactSchema = z.object({ missing: z.literal('timeout') });

// `packages` is not copied by the parse, which runs for each requested page.
const mergedPageSchema = z.looseObject({
  packages: z.custom<Record<string, unknown>>(
    value => typeof value === 'object' && value !== null,
  ),
});

function isTimeout(fact: unknown): boolean {
  return timeoutFactSchema.safeParse(fact).success;
}

/** Selects `packageNames` from the one page into which the capture merged all. */
function selectPage(
  mergedPage: Fact<unknown>,
  packageNames: string[],
): Fact<unknown> {
  const { data: page } = mergedPageSchema.safeParse(getValueOrNull(mergedPage));
  if (page === undefined) return mergedPage;
  if (packageNames.some(name => isTimeout(page.packages[name]))) {
    return { missing: 'timeout' };
  }
  const entries = packageNames.map(name => [name, page.packages[name]]);
  return { value: { ...page, packages: Object.fromEntries(entries) } };
}

function findPackage(
  packageList: Fact<unknown>,
  packageName: unknown,
): Fact<unknown> {
  if (!isKnown(packageList) || !Array.isArray(packageList.value))
    return packageList;
  const entry = packageList.value.find(
    candidate => candidate?.packageName === packageName,
  );
  return { value: { packageInfo: createFact(entry) } };
}

function findFact(
  facts: CapturedFacts,
  method: SourceMethod,
  args: unknown[],
): Fact<unknown> {
  const getFact = (name: SourceMethod) => facts[name] ?? ABSENT_FACT;
  switch (method) {
    case 'readPackageLabels':
    case 'readPackageDetails':
    case 'readPackageSizes':
      return selectPage(getFact(method), args[0] as string[]);
    case 'findPackage':
      return findPackage(getFact('listPackages'), args[0]);
    case 'readCpuSample':
      // Repeating the last sample makes the sampler keep the captured CPU use.
      return mapFact(getFact('readCpuSamplePair'), samples =>
        Array.isArray(samples) ? samples[1] : samples,
      );
    default:
      return getFact(method);
  }
}

/** Answers a native call from `facts`. A call that timed out hangs again. */
export function replayCall(
  facts: CapturedFacts,
  method: SourceMethod,
  args: unknown[],
): FactJson {
  const fact = findFact(facts, method, args);
  return isTimeout(fact)
    ? respondWithFault('hang', method)
    : Promise.resolve(JSON.stringify(fact));
}
