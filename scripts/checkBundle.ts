import { type NodePath, parseSync, traverse } from '@babel/core';
import { deepStrictEqual } from 'node:assert';
import { readFileSync } from 'node:fs';
import { SourceMap } from 'node:module';
import { relative } from 'node:path';
import { readBundleSources } from './readBundleSources';

// Hermes lacks these, and src/platform/polyfills does not add them.
const MISSING_GLOBALS = new Set([
  'Buffer',
  'structuredClone',
  'Iterator',
  'WebAssembly',
  'DecompressionStream',
]);

const [bundlePath = '', sourceMapPath = ''] = process.argv.slice(2);
const sourceMap = new SourceMap(
  JSON.parse(readFileSync(sourceMapPath, 'utf8')),
);

function describeReference({ node }: NodePath, globalName: string): string {
  const { line = 1, column = 0 } = node.loc?.start ?? {};
  const entry = sourceMap.findEntry(line - 1, column);
  const sourcePath =
    'originalSource' in entry
      ? relative('.', entry.originalSource)
      : bundlePath;
  return `${globalName} in ${sourcePath}`;
}

/** Lists the missing globals that a file uses without testing them with `typeof`. */
function listUnguardedReferences(): string[] {
  const syntaxTree = parseSync(readFileSync(bundlePath, 'utf8'), {
    configFile: false,
    sourceType: 'script',
  });
  if (syntaxTree === null) throw new Error(`Cannot parse ${bundlePath}`);
  const references = new Set<string>();
  const guardedReferences = new Set<string>();
  traverse(syntaxTree, {
    ReferencedIdentifier(path) {
      const { name } = path.node;
      if (!MISSING_GLOBALS.has(name) || path.scope.getBinding(name)) return;
      const isGuard = path.parentPath.isUnaryExpression({ operator: 'typeof' });
      (isGuard ? guardedReferences : references).add(
        describeReference(path, name),
      );
    },
  });
  return [...references].filter(reference => !guardedReferences.has(reference));
}

const sourcePaths = readBundleSources(sourceMapPath);
deepStrictEqual(
  sourcePaths.filter(path => /^(dev|test|bench|scripts)\//.test(path)),
  [],
);
deepStrictEqual(listUnguardedReferences(), []);
console.log(
  `${sourcePaths.length} bundled files: no development code, no global that Hermes lacks.`,
);
