import type { InvalidApkReason } from '../../../src/domain/apk/InvalidApkError';
import {
  type ApkSpec,
  buildApk,
  buildBundle,
  DEFAULT_CERTIFICATE,
} from './apkBuilder';
import { createElement, type ElementSpec } from './xmlBuilder';

const MIB = 1024 * 1024;
const LABEL_REFERENCE: ApkSpec = {
  application: { label: { reference: 0x7f020000 } },
};

interface OversizedApk {
  name: string;
  reason: InvalidApkReason;
  buildFile(): Uint8Array;
}

function createNestedElement(depth: number): ElementSpec {
  return createElement(
    'group',
    {},
    depth === 1 ? [] : [createNestedElement(depth - 1)],
  );
}

export const OVERSIZED_APKS: OversizedApk[] = [
  {
    name: 'a manifest that declares 1 GB',
    reason: 'sizeLimit',
    buildFile: () => buildApk({ manifestEntry: { declaredSize: 1024 * MIB } }),
  },
  {
    name: 'a manifest that inflates past its 8 MB',
    reason: 'damagedManifest',
    buildFile: () =>
      buildApk({ manifestEntry: { content: 16 * MIB, declaredSize: 8 * MIB } }),
  },
  {
    name: 'a resource table that declares 1 GB',
    reason: 'sizeLimit',
    buildFile: () =>
      buildApk({
        ...LABEL_REFERENCE,
        entries: [
          {
            name: 'resources.arsc',
            content: 99,
            isDeflated: true,
            declaredSize: 1024 * MIB,
          },
        ],
      }),
  },
  {
    name: '60,000 resource chunks',
    reason: 'countLimit',
    buildFile: () =>
      buildApk({
        ...LABEL_REFERENCE,
        resources: Array(60_000).fill({ values: [] }),
      }),
  },
  {
    name: 'a million zip entries',
    reason: 'countLimit',
    buildFile: () =>
      buildApk({ zipOptions: { isZip64: true, declaredEntryCount: 1e6 } }),
  },
  {
    name: '50,001 manifest elements',
    reason: 'countLimit',
    buildFile: () =>
      buildApk({ components: Array(50_001).fill(createElement('activity')) }),
  },
  {
    name: '100 nested elements',
    reason: 'nestingLimit',
    buildFile: () => buildApk({ components: [createNestedElement(100)] }),
  },
  {
    name: 'a bundle inside a bundle',
    reason: 'nestingLimit',
    buildFile: () => buildBundle({ content: buildBundle() }),
  },
  {
    name: '1,000 signers',
    reason: 'countLimit',
    buildFile: () =>
      buildApk({
        schemes: [
          { scheme: 'v2', signers: Array(1000).fill(DEFAULT_CERTIFICATE) },
        ],
      }),
  },
];
