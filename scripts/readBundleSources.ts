import { readFileSync } from 'node:fs';
import { relative } from 'node:path';

/** Lists the files in a Metro bundle, relative to the project root. */
export function readBundleSources(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources.map(sourcePath => relative('.', sourcePath));
}
