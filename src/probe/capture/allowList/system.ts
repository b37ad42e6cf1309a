import {
  keepBuildText,
  keepKernelRelease,
  keepProperties,
} from '../../../domain/capture/textFilters';
import {
  keepFact,
  keepFields,
  keepScalarFact,
  keepText,
  keepTextFact,
  omitFact,
} from '../../../domain/capture/valueFilters';
import type { AllowList } from './AllowList';

export const ALLOWED_PROPERTY_KEYS = [
  'gsm.version.baseband',
  'init.svc.adbd',
  'ro.board.platform',
  'ro.boot.flash.locked',
  'ro.boot.slot_suffix',
  'ro.boot.vbmeta.device_state',
  'ro.boot.verifiedbootstate',
  'ro.bootloader',
  'ro.build.ab_update',
  'ro.build.display.id',
  'ro.build.type',
  'ro.config.marketing_name',
  'ro.hardware',
  'ro.product.board',
  'ro.product.cpu.abilist',
  'ro.product.device',
  'ro.product.first_api_level',
  'ro.product.marketname',
  'ro.product.vendor.marketname',
  'ro.secureboot.lockstate',
  'ro.soc.manufacturer',
  'ro.soc.model',
  'ro.treble.enabled',
  'ro.vendor.oplus.market.enname',
  'ro.virtual_ab.enabled',
  'ro.vivo.market.name',
];

export const SYSTEM_ALLOW_LIST: AllowList = {
  readSystemProperties: keepProperties(ALLOWED_PROPERTY_KEYS),
  readDeviceBasics: keepFields({
    manufacturer: keepTextFact,
    brand: keepTextFact,
    model: keepTextFact,
    release: keepTextFact,
    sdk: keepScalarFact,
    securityPatch: keepTextFact,
    buildId: keepFact(keepBuildText),
    buildTags: keepTextFact,
    fingerprint: keepFact(keepBuildText),
    batteryLevel: keepScalarFact,
  }),
  readOsBuild: keepFields({
    device: keepTextFact,
    board: keepTextFact,
    displayId: keepFact(keepBuildText),
    buildType: keepTextFact,
    buildTimeMs: keepScalarFact,
    bootloader: keepTextFact,
    radioVersion: keepTextFact,
    kernelRelease: keepFact(keepKernelRelease),
    kernelMachine: keepTextFact,
    vmVersion: keepTextFact,
    webViewVersion: keepTextFact,
    // It locates the user.
    timeZone: omitFact,
  }),
  readUptime: keepFields({
    elapsedRealtimeMs: keepScalarFact,
    awakeTimeMs: keepScalarFact,
  }),
  readWidevineLevel: keepText,
};
