import { readFile, stat } from 'node:fs/promises';
import { checkBootloader } from '../../../src/domain/audit/checks/bootloader';
import { hasTestKeys } from '../../../src/domain/audit/rootSigns';
import { parseGetprop } from '../../../src/domain/system/getprop';
import {
  assertDumpSize,
  decodeGetpropDump,
} from '../../phones/audit/getpropDump';

/** A field is `null` when the dump lacks the property behind it. */
export async function inspectFile(filePath: string): Promise<object> {
  assertDumpSize((await stat(filePath)).size);
  const properties = parseGetprop(decodeGetpropDump(await readFile(filePath)));
  const getValue = (key: string) => properties.get(key) || null;
  const buildTags = getValue('ro.build.tags');
  const bootloader = checkBootloader({ properties: { value: properties } });
  return {
    model: getValue('ro.product.model'),
    release: getValue('ro.build.version.release'),
    sdk: Number(getValue('ro.build.version.sdk')) || null,
    securityPatch: getValue('ro.build.version.security_patch'),
    bootloader: bootloader.status,
    bootloaderDetail: bootloader.detail,
    testKeys: buildTags === null ? null : hasTestKeys(buildTags),
    propertyCount: properties.size,
  };
}
