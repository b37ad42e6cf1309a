import { parseGetpropEntries } from '../../../src/domain/system/getprop';
import { decodeTextFile } from '../../../src/domain/text/decodeTextFile';
import { sanitizeText } from '../../../src/domain/text/sanitizeText';

export const MAX_DUMP_BYTES = 2 * 1024 * 1024;

const MAX_QUOTED_LENGTH = 60;
const BUILD_PROP_LINE = /^ro\.[\w.]+=/m;

function quoteText(text: string): string {
  return `"${sanitizeText(text, MAX_QUOTED_LENGTH)}"`;
}

function describeNonDump(text: string): string {
  const [firstLine = ''] = text.trim().split(/[\r\n]/, 1);
  if (firstLine === '') return 'the file is empty';
  if (text.includes('\0')) {
    return 'the file is binary, or UTF-16 without a byte-order mark';
  }
  if (BUILD_PROP_LINE.test(text)) {
    return 'the file has key=value lines like build.prop, which lacks the boot state';
  }
  return `no line has the form [key]: [value]; the first line is ${quoteText(firstLine)}`;
}

/** Throws if a file of `byteCount` bytes is too large to be read as a dump. */
export function assertDumpSize(byteCount: number): void {
  if (byteCount > MAX_DUMP_BYTES) {
    throw new Error(
      `Not a getprop dump: the file has ${byteCount} bytes and the limit is ${MAX_DUMP_BYTES}.`,
    );
  }
}

/** Returns the text of a saved dump. Throws, naming the cause, if it is none. */
export function decodeGetpropDump(bytes: Uint8Array): string {
  const text = decodeTextFile(bytes);
  const entries = parseGetpropEntries(text);
  if (entries.length === 0) {
    throw new Error(
      `Not a getprop dump: ${describeNonDump(text)}. Save one with "adb shell getprop > dump.txt".`,
    );
  }
  // A read-only property cannot change while a phone runs.
  const readOnlyValues = new Map<string, string>();
  for (const [key, value] of entries) {
    if (!key.startsWith('ro.')) continue;
    const previousValue = readOnlyValues.get(key) ?? value;
    if (previousValue !== value) {
      throw new Error(
        `The file holds more than one dump: ${quoteText(key)} is both ${quoteText(previousValue)} and ${quoteText(value)}.`,
      );
    }
    readOnlyValues.set(key, value);
  }
  return text;
}
