import { concatBytes } from './bytes';
import { buildCertificate } from './certificateBuilder';
import { buildResourceTable, type TypeSpec } from './resourceTableBuilder';
import { buildSigningBlock, type SchemeSpec } from './signingBlockBuilder';
import {
  type AttributeSpecs,
  buildBinaryXml,
  createElement,
  type ElementSpec,
  type XmlOptions,
} from './xmlBuilder';
import {
  buildZip,
  buildZipParts,
  type EntrySpec,
  type ZipOptions,
} from './zipBuilder';

export const DEFAULT_CERTIFICATE = buildCertificate('Trail Maps');

export interface ApkSpec {
  /** Attributes that are added to, or replace, the defaults of each element. */
  manifest?: AttributeSpecs;
  usesSdk?: AttributeSpecs;
  application?: AttributeSpecs;
  permissions?: string[];
  manifestChildren?: ElementSpec[];
  components?: ElementSpec[];
  resources?: TypeSpec[];
  schemes?: SchemeSpec[];
  entries?: EntrySpec[];
  manifestEntry?: Partial<EntrySpec>;
  xmlOptions?: XmlOptions;
  zipOptions?: ZipOptions;
}

export function buildManifest(spec: ApkSpec = {}) {
  const root = createElement(
    'manifest',
    {
      versionCode: 42,
      versionName: '4.2.0',
      package: 'com.example.trailmaps',
      ...spec.manifest,
    },
    [
      createElement('uses-sdk', {
        minSdkVersion: 26,
        targetSdkVersion: 35,
        ...spec.usesSdk,
      }),
      ...(spec.permissions ?? []).map(name =>
        createElement('uses-permission', { name }),
      ),
      ...(spec.manifestChildren ?? []),
      createElement(
        'application',
        { label: 'Trail Maps', ...spec.application },
        spec.components,
      ),
    ],
  );
  return buildBinaryXml(root, spec.xmlOptions);
}

export function buildApkParts(spec: ApkSpec = {}) {
  const {
    resources,
    schemes = [{ scheme: 'v2', signers: [DEFAULT_CERTIFICATE] }],
  } = spec;
  const entries: EntrySpec[] = [
    ...(spec.entries ?? []),
    {
      name: 'AndroidManifest.xml',
      content: buildManifest(spec),
      isDeflated: true,
      ...spec.manifestEntry,
    },
  ];
  if (resources !== undefined)
    entries.push({
      name: 'resources.arsc',
      content: buildResourceTable(resources),
    });
  const signingBlock =
    schemes.length === 0 ? undefined : buildSigningBlock(schemes);
  return buildZipParts(entries, { signingBlock, ...spec.zipOptions });
}

export function buildApk(spec?: ApkSpec) {
  return concatBytes(buildApkParts(spec));
}

export function createSplitEntry(
  splitName: string,
  name = `split_${splitName}.apk`,
): EntrySpec {
  return { name, content: buildApk({ manifest: { split: splitName } }) };
}

export function buildBundle(baseEntry: Partial<EntrySpec> = {}) {
  return buildZip([
    createSplitEntry('config.arm64_v8a'),
    { name: 'base.apk', content: buildApk(), ...baseEntry },
    createSplitEntry('config.xxhdpi'),
  ]);
}
