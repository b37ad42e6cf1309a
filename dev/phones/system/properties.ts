import type { PhoneProfile } from '../profiles';

export type PropertyValues = Record<string, string>;

const STOCK_PROPERTIES: PropertyValues = {
  'gsm.version.baseband': 'g5300i-250909-251024-B-14326967',
  'init.svc.adbd': 'stopped',
  'ro.board.platform': 'zuma',
  'ro.boot.flash.locked': '1',
  'ro.boot.slot_suffix': '_a',
  'ro.boot.vbmeta.device_state': 'locked',
  'ro.boot.verifiedbootstate': 'green',
  'ro.build.ab_update': 'true',
  'ro.build.fingerprint':
    'google/shiba/shiba:16/BP4A.261205.006/14401865:user/release-keys',
  'ro.build.id': 'BP4A.261205.006',
  'ro.build.tags': 'release-keys',
  'ro.build.type': 'user',
  'ro.build.version.release': '16',
  'ro.build.version.sdk': '36',
  'ro.crypto.state': 'encrypted',
  'ro.debuggable': '0',
  'ro.hardware': 'shiba',
  'ro.product.brand': 'google',
  'ro.product.cpu.abilist': 'arm64-v8a',
  'ro.product.device': 'shiba',
  'ro.product.first_api_level': '34',
  'ro.product.manufacturer': 'Google',
  'ro.product.model': 'Pixel 8',
  'ro.soc.manufacturer': 'Google',
  'ro.soc.model': 'Tensor G3',
  'ro.treble.enabled': 'true',
  'ro.virtual_ab.enabled': 'true',
};

const MANAGED_PROPERTIES: PropertyValues = {
  'gsm.version.baseband': 'S911BXXS8DYG1',
  'ro.board.platform': 'kalama',
  'ro.boot.slot_suffix': '',
  'ro.build.ab_update': 'false',
  'ro.build.fingerprint':
    'samsung/dm1qxeea/dm1q:15/AP3A.240905.015.A2/S911BXXS8DYG1:user/release-keys',
  'ro.build.id': 'AP3A.240905.015.A2',
  'ro.build.version.release': '15',
  'ro.build.version.sdk': '35',
  'ro.hardware': 'qcom',
  'ro.product.brand': 'samsung',
  'ro.product.cpu.abilist': 'arm64-v8a,armeabi-v7a,armeabi',
  'ro.product.device': 'dm1q',
  'ro.product.first_api_level': '33',
  'ro.product.manufacturer': 'samsung',
  'ro.product.model': 'SM-S911B',
  'ro.soc.manufacturer': 'QTI',
  'ro.soc.model': 'SM8550',
  'ro.virtual_ab.enabled': 'false',
};

const ROOTED_PROPERTIES: PropertyValues = {
  'gsm.version.baseband': 'Q_V1_P14',
  'init.svc.adbd': 'running',
  'ro.board.platform': 'lahaina',
  'ro.boot.flash.locked': '0',
  'ro.boot.vbmeta.device_state': 'unlocked',
  'ro.boot.verifiedbootstate': 'orange',
  'ro.build.fingerprint':
    'OnePlus/lemonadep/lemonadep:13/TQ3A.230901.001/7d1f2c:userdebug/test-keys',
  'ro.build.id': 'TQ3A.230901.001',
  'ro.build.tags': 'test-keys',
  'ro.build.type': 'userdebug',
  'ro.build.version.release': '13',
  'ro.build.version.sdk': '33',
  'ro.debuggable': '1',
  'ro.hardware': 'qcom',
  'ro.product.brand': 'OnePlus',
  'ro.product.cpu.abilist': 'arm64-v8a,armeabi-v7a,armeabi',
  'ro.product.device': 'lemonadep',
  'ro.product.first_api_level': '30',
  'ro.product.manufacturer': 'OnePlus',
  'ro.product.model': 'LE2123',
  'ro.soc.manufacturer': 'QTI',
  'ro.soc.model': 'SM8350',
};

const OVERRIDES_BY_PROFILE: Partial<Record<PhoneProfile, PropertyValues>> = {
  managed: MANAGED_PROPERTIES,
  rooted: ROOTED_PROPERTIES,
};

// The patch level is relative to today so that its age does not drift.
function createPatchLevel(ageInMonths: number): string {
  const patchDate = new Date();
  patchDate.setUTCMonth(patchDate.getUTCMonth() - ageInMonths, 5);
  return patchDate.toISOString().slice(0, 10);
}

export function createProperties(profile: PhoneProfile): PropertyValues {
  return {
    ...STOCK_PROPERTIES,
    ...OVERRIDES_BY_PROFILE[profile],
    'ro.build.version.security_patch': createPatchLevel(
      profile === 'rooted' ? 30 : 1,
    ),
  };
}
