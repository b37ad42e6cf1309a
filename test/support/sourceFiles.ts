import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

export const KOTLIN_ROOT = 'android/app/src/main/java/com/sonda';

export function listFiles(directory: string, namePattern: RegExp) {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(path => namePattern.test(path))
    .map(path => resolve(join(directory, path)));
}

export function readAllText(directory: string, namePattern: RegExp) {
  return listFiles(directory, namePattern)
    .map(path => readFileSync(path, 'utf8'))
    .join('\n');
}

/** Returns the sorted, distinct values of the first capture group. */
export function listMatches(text: string, pattern: RegExp) {
  return [
    ...new Set([...text.matchAll(pattern)].map(match => match[1])),
  ].sort();
}
