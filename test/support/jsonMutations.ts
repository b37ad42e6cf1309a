export interface JsonMutation {
  /** For example `value.*.flags = -1`. */
  name: string;
  apply(json: string): string;
}

// MAX_SAFE_INTEGER is a valid integer, but not a valid `Date`.
const ABSURD_NUMBERS = [-1, Number.MAX_SAFE_INTEGER];
const ABSURD_STRINGS = ['', 'constructor'];

export const TEXT_MUTATIONS: JsonMutation[] = [
  { name: 'empty text', apply: () => '' },
  { name: 'truncated JSON', apply: json => json.slice(0, json.length / 2) },
  { name: 'null', apply: () => 'null' },
];

function listReplacements(node: unknown): unknown[] {
  if (typeof node === 'number') return ABSURD_NUMBERS;
  if (typeof node === 'string') return ABSURD_STRINGS;
  if (typeof node !== 'object' || node === null) return [];
  if (Array.isArray(node)) return [[]];
  return 'value' in node || 'missing' in node ? [{ missing: 'error' }] : [{}];
}

/** Array indexes, package names and permission names all become `*`. */
function joinPath(path: string, key: string) {
  const isFieldName = /^[a-z]\w*$/i.test(key) && !path.endsWith('.packages');
  const segment = isFieldName ? key : '*';
  return path === '' ? segment : `${path}.${segment}`;
}

function mapNodes(
  node: unknown,
  transform: (node: unknown, path: string) => unknown,
  path = '',
): unknown {
  const result = transform(node, path);
  if (result !== node || typeof node !== 'object' || node === null) {
    return result;
  }
  const entries = Object.entries(node).map(([key, child]) => [
    key,
    mapNodes(child, transform, joinPath(path, key)),
  ]);
  return Array.isArray(node)
    ? entries.map(([, child]) => child)
    : Object.fromEntries(entries);
}

function createMutation(targetPath: string, replacement: unknown) {
  return {
    name: `${targetPath} = ${JSON.stringify(replacement)}`,
    apply: (json: string) =>
      JSON.stringify(
        mapNodes(JSON.parse(json), (node, path) =>
          path === targetPath ? replacement : node,
        ),
      ),
  };
}

/** Lists each absurd value at each path of `samples`. */
export function listValueMutations(samples: Iterable<string>): JsonMutation[] {
  const mutationsByName = new Map<string, JsonMutation>();
  for (const json of samples) {
    mapNodes(JSON.parse(json), (node, path) => {
      for (const replacement of listReplacements(node)) {
        const mutation = createMutation(path, replacement);
        mutationsByName.set(mutation.name, mutation);
      }
      return node;
    });
  }
  return [...mutationsByName.values()];
}
