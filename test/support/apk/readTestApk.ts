import { inflateSync } from 'fflate';
import type { ByteSource } from '../../../src/domain/apk/byteSource';
import { readApkFile } from '../../../src/domain/apk/readApkFile';
import { type ApkSpec, buildApkParts } from './apkBuilder';
import { createMemorySource } from './bytes';

export function readFromSource(
  source: ByteSource,
  deviceSdk: number | null = null,
) {
  return readApkFile(source, {
    deviceSdk,
    async inflateRange({ offset, compressedSize }) {
      return createMemorySource([
        inflateSync(await source.readRange(offset, compressedSize)),
      ]);
    },
  });
}

export function readFromBytes(bytes: Uint8Array) {
  return readFromSource(createMemorySource([bytes]));
}

export async function readFromSpec(
  spec: ApkSpec = {},
  deviceSdk: number | null = null,
) {
  const { apk } = await readFromSource(
    createMemorySource(buildApkParts(spec)),
    deviceSdk,
  );
  return apk;
}
