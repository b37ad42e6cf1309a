import { z } from 'zod';
import type { CapturedFacts } from '../../domain/capture/capture';
import { keepFact } from '../../domain/capture/valueFilters';
import type { FactReader } from '../factReader';
import type { FactSource, SourceMethod } from '../FactSource';
import type { AllowList } from './allowList/AllowList';

type ArgumentsByMethod = {
  [Method in SourceMethod]?: Parameters<FactSource[Method]>;
};

// A method's own schema would repair the values that a capture must reproduce.
const rawValueSchema = z.unknown().nonoptional();

/** Calls each method of `allowList` concurrently. Never rejects. */
export async function captureMethods(
  reader: FactReader,
  allowList: AllowList,
  argumentsByMethod: ArgumentsByMethod = {},
): Promise<CapturedFacts> {
  const pendingEntries = Object.entries(allowList).map(
    async ([methodName, valueFilter]) => {
      const method = methodName as SourceMethod;
      const rawFact = await reader.readFact({
        method,
        args: argumentsByMethod[method],
        schema: rawValueSchema,
      });
      return [method, keepFact(valueFilter)(rawFact)];
    },
  );
  return Object.fromEntries(await Promise.all(pendingEntries));
}
