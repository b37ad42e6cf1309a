import {
  isMap,
  isSeq,
  LineCounter,
  type ParsedNode,
  parseDocument,
} from 'yaml';
import { decodeTextFile } from '../../text/decodeTextFile';
import {
  countIndicators,
  type IndicatorFileError,
  type IndicatorParseResult,
  MAX_INDICATOR_FILE_BYTES,
  type ParsedIndicators,
} from './indicatorList';
import { parseIndicatorEntry } from './parseIndicatorEntry';

const PREAMBLE_LINE = /^(#|%|---|$)/;

/** Detects common unsupported formats without the cost of parsing them. */
function detectFormatError(text: string): IndicatorFileError['cause'] | null {
  if (text.includes('\0')) return 'notText';
  const firstLine = text
    .split('\n')
    .find(line => !PREAMBLE_LINE.test(line.trim()))
    ?.trim();
  if (firstLine === undefined) return 'empty';
  if (/^<(!doctype html|html)/i.test(firstLine)) return 'webPage';
  return /^[-[]/.test(firstLine) ? null : 'notList';
}

function hasUniqueKeys(node: ParsedNode): boolean {
  if (!isMap(node)) return false;
  const keys = node.items.map(pair => String(pair.key));
  return new Set(keys).size === keys.length;
}

function parseEntries(text: string): IndicatorParseResult {
  const lineCounter = new LineCounter();
  const yamlDocument = parseDocument(text, {
    // The core schema would read a fingerprint such as 1234E567… as a number.
    schema: 'failsafe',
    customTags: ['null'],
    // The parser's own check takes quadratic time.
    uniqueKeys: false,
    lineCounter,
    prettyErrors: false,
    logLevel: 'error',
  });
  const createError = (cause: IndicatorFileError['cause'], offset: number) => ({
    error: { cause, lineNumber: lineCounter.linePos(offset).line },
  });

  const [syntaxError] = yamlDocument.errors;
  if (syntaxError) return createError('invalidYaml', syntaxError.pos[0]);
  if (!isSeq(yamlDocument.contents)) return { error: { cause: 'notList' } };

  const indicators: ParsedIndicators = { entries: [], skippedValueCount: 0 };
  const yamlValues: unknown[] = yamlDocument.toJS();
  for (const [entryIndex, node] of yamlDocument.contents.items.entries()) {
    const parsedEntry = parseIndicatorEntry(yamlValues[entryIndex]);
    if (parsedEntry === null || !hasUniqueKeys(node)) {
      return createError('invalidEntry', node.range[0]);
    }
    indicators.entries.push(parsedEntry.entry);
    indicators.skippedValueCount += parsedEntry.skippedValueCount;
  }
  const { packageCount, certificateCount } = countIndicators(
    indicators.entries,
  );
  return packageCount + certificateCount === 0
    ? { error: { cause: 'noIndicators' } }
    : indicators;
}

/** Parses a file in the format of Echap's `ioc.yaml`. Never throws. */
export function parseIndicatorFile(bytes: Uint8Array): IndicatorParseResult {
  if (bytes.length > MAX_INDICATOR_FILE_BYTES) {
    return { error: { cause: 'tooLarge' } };
  }
  // YAML defines a lone CR as a line break, but the parser does not accept it.
  const text = decodeTextFile(bytes).replace(/\r\n?/g, '\n');
  const cause = detectFormatError(text);
  if (cause !== null) return { error: { cause } };

  try {
    return parseEntries(text);
  } catch {
    // The parser throws on excessive nesting and on unresolved or excessive aliases.
    return { error: { cause: 'notList' } };
  }
}
