import {
  concatBytes,
  encodeIntegers,
  encodeUint16,
  encodeUint32,
} from './bytes';
import { encodeChunk, StringPoolBuilder, type ValueSpec } from './chunkBuilder';

const NO_STRING = 0xffffffff;
const ANDROID_NAMESPACE = 'http://schemas.android.com/apk/res/android';
const NODE_HEADER = [encodeUint32(1, NO_STRING)];

const ANDROID_ATTRIBUTE_IDS = {
  label: 16842753,
  name: 16842755,
  permission: 16842758,
  debuggable: 16842767,
  exported: 16842768,
  minSdkVersion: 16843276,
  versionCode: 16843291,
  versionName: 16843292,
  targetSdkVersion: 16843376,
  maxSdkVersion: 16843377,
  testOnly: 16843378,
  usesCleartextTraffic: 16844012,
  networkSecurityConfig: 16844071,
  versionCodeMajor: 16844150,
  isSplitRequired: 16844177,
  requiredSplitTypes: 16844366,
};
const ANDROID_ATTRIBUTE_NAMES = Object.keys(ANDROID_ATTRIBUTE_IDS);

export type AttributeSpecs = Record<string, ValueSpec | undefined>;

export interface ElementSpec {
  name: string;
  attributes: AttributeSpecs;
  children: ElementSpec[];
}

export interface XmlOptions {
  isUtf8?: boolean;
  /** Replaces the name of every `android:` attribute, as obfuscators do. */
  obfuscatedName?: string;
}

export function createElement(
  name: string,
  attributes: AttributeSpecs = {},
  children: ElementSpec[] = [],
): ElementSpec {
  return { name, attributes, children };
}

function encodeAttribute(
  pool: StringPoolBuilder,
  name: string,
  value: ValueSpec,
) {
  const androidIndex = ANDROID_ATTRIBUTE_NAMES.indexOf(name);
  return concatBytes([
    androidIndex === -1
      ? encodeUint32(NO_STRING, pool.addString(name))
      : encodeUint32(pool.addString(ANDROID_NAMESPACE), androidIndex),
    encodeUint32(typeof value === 'string' ? pool.addString(value) : NO_STRING),
    pool.encodeValue(value),
  ]);
}

function encodeElement(
  pool: StringPoolBuilder,
  element: ElementSpec,
): Uint8Array[] {
  const name = encodeUint32(NO_STRING, pool.addString(element.name));
  const attributes = Object.entries(element.attributes).flatMap(
    ([key, value]) =>
      value === undefined ? [] : [encodeAttribute(pool, key, value)],
  );
  const attributeLayout = encodeUint16(20, 20, attributes.length, 0, 0, 0);
  return [
    encodeChunk(0x0102, NODE_HEADER, [name, attributeLayout, ...attributes]),
    ...element.children.flatMap(child => encodeElement(pool, child)),
    encodeChunk(0x0103, NODE_HEADER, [name]),
  ];
}

export function buildBinaryXml(
  root: ElementSpec,
  { isUtf8 = false, obfuscatedName }: XmlOptions = {},
) {
  const pool = new StringPoolBuilder(
    ANDROID_ATTRIBUTE_NAMES.map(name => obfuscatedName ?? name),
  );
  const namespace = [
    encodeUint32(pool.addString('android'), pool.addString(ANDROID_NAMESPACE)),
  ];
  const nodes = encodeElement(pool, root);
  return encodeChunk(
    0x0003,
    [],
    [
      pool.encodePool(isUtf8),
      encodeChunk(
        0x0180,
        [],
        [encodeIntegers(4, Object.values(ANDROID_ATTRIBUTE_IDS))],
      ),
      encodeChunk(0x0100, NODE_HEADER, namespace),
      ...nodes,
      encodeChunk(0x0101, NODE_HEADER, namespace),
    ],
  );
}
