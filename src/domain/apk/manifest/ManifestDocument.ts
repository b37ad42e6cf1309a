import { MANIFEST_ENTRY_NAME } from '../entryNames';
import { InvalidApkError, rejectMalformedApk } from '../InvalidApkError';
import { enforceLimit, LIMITS } from '../limits';
import {
  createResourceResolver,
  type ResourceResolver,
} from '../resources/resourceResolver';
import {
  getIntegerOrNull,
  isNullValue,
  isReference,
  isStringValue,
  type ResolvedValue,
  type TypedValue,
} from '../resources/typedValue';
import { getEntryReadSize, type ZipArchive } from '../zip/ZipArchive';
import { BinaryXml, listChildren, type XmlElement } from './BinaryXml';

/** The values of `android.R.attr`. */
const ATTRIBUTE_IDS = {
  label: 0x01010001,
  name: 0x01010003,
  permission: 0x01010006,
  debuggable: 0x0101000f,
  exported: 0x01010010,
  minSdkVersion: 0x0101020c,
  versionCode: 0x0101021b,
  versionName: 0x0101021c,
  targetSdkVersion: 0x01010270,
  maxSdkVersion: 0x01010271,
  testOnly: 0x01010272,
  usesCleartextTraffic: 0x010104ec,
  networkSecurityConfig: 0x01010527,
  versionCodeMajor: 0x01010576,
  isSplitRequired: 0x01010591,
  requiredSplitTypes: 0x0101064e,
};

export type AttributeName = keyof typeof ATTRIBUTE_IDS;

/** An element that the manifest may omit. It then has no attributes. */
type OptionalElement = XmlElement | undefined;

const DECIMAL_INTEGER = /^\d{1,10}$/;

/** `AndroidManifest.xml`, with references resolved in the resource table. */
export class ManifestDocument {
  readonly root: XmlElement;
  readonly application: OptionalElement;
  readonly packageName: string;
  readonly splitName: string | null;

  private constructor(
    private readonly xml: BinaryXml,
    private readonly resolveResource: ResourceResolver,
  ) {
    const packageName = xml.findTextByName(xml.root, 'package');
    if (xml.root.name !== 'manifest' || !packageName)
      throw new InvalidApkError('damagedManifest');
    this.root = xml.root;
    this.application = listChildren(xml.root, 'application')[0];
    this.packageName = packageName;
    this.splitName = xml.findTextByName(xml.root, 'split') || null;
  }

  static async open(archive: ZipArchive): Promise<ManifestDocument> {
    const entry = await archive.findEntry(MANIFEST_ENTRY_NAME);
    if (entry === null) throw new InvalidApkError('noManifest');
    enforceLimit(LIMITS.manifestSize, getEntryReadSize(entry));
    const xml = await rejectMalformedApk(
      archive.readEntry(entry).then(bytes => new BinaryXml(bytes)),
      'damagedManifest',
    );
    return new ManifestDocument(xml, createResourceResolver(archive));
  }

  hasAttribute(element: OptionalElement, name: AttributeName): boolean {
    return this.findValue(element, name) !== null;
  }

  /** Returns `null` for a reference, for attributes where Android allows none. */
  getLiteralText(element: XmlElement, name: AttributeName): string | null {
    const value = this.findValue(element, name);
    return value !== null && isStringValue(value)
      ? this.xml.getString(value.data)
      : null;
  }

  async readText(
    element: OptionalElement,
    name: AttributeName,
  ): Promise<string | null> {
    const value = await this.resolveValue(element, name);
    return value === null ? null : String(value);
  }

  async readInteger(
    element: OptionalElement,
    name: AttributeName,
  ): Promise<number | null> {
    const value = await this.resolveValue(element, name);
    if (typeof value !== 'string') return value;
    return DECIMAL_INTEGER.test(value) ? Number(value) : null;
  }

  /** Resolves to `defaultValue` if undeclared, and to `null` if unresolvable. */
  async readBoolean(
    element: OptionalElement,
    name: AttributeName,
    defaultValue: boolean,
  ): Promise<boolean | null> {
    if (!this.hasAttribute(element, name)) return defaultValue;
    const value = await this.resolveValue(element, name);
    if (typeof value === 'string') return ['true', 'TRUE', '1'].includes(value);
    return value === null ? null : value !== 0;
  }

  private findValue(
    element: OptionalElement,
    name: AttributeName,
  ): TypedValue | null {
    if (element === undefined) return null;
    const value = this.xml.findValueById(element, ATTRIBUTE_IDS[name]);
    return value === null || isNullValue(value) ? null : value;
  }

  private resolveValue(
    element: OptionalElement,
    name: AttributeName,
  ): ResolvedValue | Promise<ResolvedValue> {
    const value = this.findValue(element, name);
    if (value === null) return null;
    if (isReference(value)) return this.resolveResource(value.data);
    return isStringValue(value)
      ? this.xml.getString(value.data)
      : getIntegerOrNull(value);
  }
}
