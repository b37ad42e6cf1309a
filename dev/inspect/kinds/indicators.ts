import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import {
  countIndicators,
  getListType,
  MAX_INDICATOR_FILE_BYTES,
} from '../../../src/domain/watch/indicators/indicatorList';
import { parseIndicatorFile } from '../../../src/domain/watch/indicators/parseIndicatorFile';

export async function inspectFile(filePath: string): Promise<object> {
  // `end` is inclusive, so an oversized file yields one byte over the limit.
  const bytes = await buffer(
    createReadStream(filePath, { end: MAX_INDICATOR_FILE_BYTES }),
  );
  const result = parseIndicatorFile(bytes);
  if ('error' in result) throw new Error(JSON.stringify(result.error));
  return {
    type: getListType(result),
    ...countIndicators(result.entries),
    skippedValueCount: result.skippedValueCount,
    entriesSha256: createHash('sha256')
      .update(JSON.stringify(result.entries))
      .digest('hex'),
  };
}
