import type { SystemProperties } from '../system/getprop';
import { listDistinct } from './collections';
import { normalizeVendorText } from './factValues';

type UpdateScheme = 'virtualAb' | 'ab' | 'singleSlot';

/** Facts that only system properties hold. */
export interface OsProperties {
  marketingName: string | null;
  /** The API level that the phone was launched with. */
  firstSdk: number | null;
  isTrebleEnabled: boolean | null;
  updateScheme: UpdateScheme | null;
  activeSlot: string | null;
}

const MARKETING_NAME_KEYS = [
  'ro.product.marketname',
  'ro.product.vendor.marketname',
  'ro.config.marketing_name',
  'ro.vendor.oplus.market.enname',
  'ro.vivo.market.name',
];
const BOOLEANS_BY_TEXT = new Map([
  ['true', true],
  ['1', true],
  ['false', false],
  ['0', false],
]);
const SLOTS_BY_SUFFIX = new Map([
  ['_a', 'A'],
  ['_b', 'B'],
]);

// SELinux hides some properties from apps, so a missing one is not `false`.
function getBoolean(properties: SystemProperties, key: string): boolean | null {
  return BOOLEANS_BY_TEXT.get(properties.get(key) ?? '') ?? null;
}

function findUpdateScheme(
  properties: SystemProperties,
  activeSlot: string | null,
): UpdateScheme | null {
  const isAbUpdate = getBoolean(properties, 'ro.build.ab_update');
  if (isAbUpdate === false && activeSlot === null) return 'singleSlot';
  if (getBoolean(properties, 'ro.virtual_ab.enabled')) return 'virtualAb';
  return isAbUpdate || activeSlot !== null ? 'ab' : null;
}

export function createOsProperties(properties: SystemProperties): OsProperties {
  const [marketingName = null] = listDistinct(
    MARKETING_NAME_KEYS.map(key => normalizeVendorText(properties.get(key))),
  );
  const firstSdkText = properties.get('ro.product.first_api_level') ?? '';
  const activeSlot =
    SLOTS_BY_SUFFIX.get(properties.get('ro.boot.slot_suffix') ?? '') ?? null;
  return {
    marketingName,
    firstSdk: /^[1-9]\d$/.test(firstSdkText) ? Number(firstSdkText) : null,
    isTrebleEnabled: getBoolean(properties, 'ro.treble.enabled'),
    updateScheme: findUpdateScheme(properties, activeSlot),
    activeSlot,
  };
}
