import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  type IndicatorParseResult,
  MAX_INDICATOR_FILE_BYTES,
} from '../../domain/watch/indicators/indicatorList';
import { parseIndicatorFile } from '../../domain/watch/indicators/parseIndicatorFile';
import { readDocument } from '../apk/nativeFiles';
import type { FactReader } from '../factReader';
import type { IndicatorAsset } from '../schemas/watch/indicatorAsset';

const UNREADABLE: IndicatorParseResult = { error: { cause: 'unreadable' } };

export function parseIndicatorDocument(
  reader: FactReader,
  uri: string,
): Promise<IndicatorParseResult> {
  return readDocument<IndicatorParseResult>(reader, uri, async source =>
    source.size > MAX_INDICATOR_FILE_BYTES
      ? { error: { cause: 'tooLarge' } }
      : parseIndicatorFile(await source.readRange(0, source.size)),
  ).catch(() => UNREADABLE);
}

export function parseIndicatorAsset(
  asset: IndicatorAsset,
): IndicatorParseResult {
  try {
    return parseIndicatorFile(fromBase64(asset.contentBase64));
  } catch {
    return UNREADABLE;
  }
}
