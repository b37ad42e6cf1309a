import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';

/** The contract of each module in `kinds/`. It throws to refuse a file. */
interface Inspector {
  inspectFile(filePath: string): Promise<object>;
}

const KINDS_DIRECTORY = join(__dirname, 'kinds');

async function inspectFiles(kind: string, filePaths: string[]): Promise<void> {
  const inspector: Inspector = await import(`./kinds/${kind}.ts`);
  const results = new Map<string, object>();
  for (const filePath of filePaths) {
    // The full path keeps two files with the same base name apart.
    const key = results.has(basename(filePath)) ? filePath : basename(filePath);
    try {
      results.set(key, await inspector.inspectFile(filePath));
    } catch (error) {
      results.set(key, {
        error: error instanceof Error ? error.message : String(error),
      });
      process.exitCode = 1;
    }
  }
  console.log(JSON.stringify(Object.fromEntries(results), null, 2));
}

const kinds = readdirSync(KINDS_DIRECTORY).map(name => basename(name, '.ts'));
const [kind = '', ...filePaths] = process.argv.slice(2);
if (kinds.includes(kind) && filePaths.length > 0) {
  inspectFiles(kind, filePaths);
} else {
  console.error(`Usage: npm run -s inspect -- ${kinds.join('|')} FILE...`);
  process.exitCode = 2;
}
