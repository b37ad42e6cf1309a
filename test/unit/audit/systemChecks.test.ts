import { createFact } from '../../../dev/phones/responses';
import { checkBootloader } from '../../../src/domain/audit/checks/bootloader';
import { checkEncryption } from '../../../src/domain/audit/checks/encryption';
import { checkSelinux } from '../../../src/domain/audit/checks/selinux';
import { checkUsbDebugging } from '../../../src/domain/audit/checks/usbDebug';
import {
  createPropertiesFact,
  DENIED_FACT,
  formatVerdict,
} from './support/auditFixtures';

test.each([
  ['green', '1', 'locked', 'pass bootLocked'],
  ['GREEN', '', '', 'pass bootLocked'],
  ['', '1', '', 'pass bootLocked'],
  ['yellow', '1', 'locked', 'pass bootCustomKey'],
  ['orange', '', '', 'fail bootUnlocked'],
  ['', '', 'unlocked', 'fail bootUnlocked'],
  ['green', '0', 'locked', 'fail bootContradictory'],
  ['red', '1', 'locked', 'fail bootCorrupt'],
  ['purple', '', '', 'unknown unrecognizedValue'],
  ['', '', '', 'unknown absent'],
])(
  'bootloader: state %j, flash.locked %j and device_state %j give %s',
  (bootState, flashLocked, deviceState, expected) => {
    const properties = createPropertiesFact({
      'ro.boot.verifiedbootstate': bootState,
      'ro.boot.flash.locked': flashLocked,
      'ro.boot.vbmeta.device_state': deviceState,
    });
    expect(formatVerdict(checkBootloader({ properties }))).toBe(expected);
  },
);

test('bootloader: Xiaomi’s unlocked state overrides green', () => {
  const properties = createPropertiesFact({
    'ro.boot.verifiedbootstate': 'green',
    'ro.secureboot.lockstate': 'unlocked',
  });
  expect(checkBootloader({ properties }).status).toBe('fail');
});

test.each([
  [0, 'fail notEncrypted'],
  [1, 'fail notEncrypted'],
  [2, 'unknown unrecognizedValue'],
  [3, 'pass encrypted'],
  [4, 'warn defaultKey'],
  [5, 'pass encrypted'],
  [6, 'unknown unrecognizedValue'],
])('encryption: status %i gives %s', (value, expected) => {
  expect(formatVerdict(checkEncryption({ encryptionStatus: { value } }))).toBe(
    expected,
  );
});

test.each([
  [{ value: { errno: 0, text: '1\n' } }, 'pass selinuxEnforcing'],
  [{ value: { errno: 13, text: null } }, 'pass selinuxReadRefused'],
  [{ value: { errno: 0, text: '0' } }, 'fail selinuxPermissive'],
  [{ value: { errno: 2, text: null } }, 'unknown unrecognizedValue'],
  [{ value: { errno: 0, text: '' } }, 'unknown unrecognizedValue'],
  [DENIED_FACT, 'unknown denied'],
])('selinux: %j gives %s', (selinuxEnforceFile, expected) => {
  expect(formatVerdict(checkSelinux({ selinuxEnforceFile }))).toBe(expected);
});

test.each([
  [{ usb: '1', sdk: 30 }, 'warn usbDebuggingOn'],
  [
    { usb: '0', wireless: '1', adbd: 'running', sdk: 37 },
    'warn wirelessDebuggingOn',
  ],
  [{ usb: '1', wireless: '1', sdk: 35 }, 'warn usbAndWirelessDebuggingOn'],
  [{ usb: '0', adbd: 'running', sdk: 37 }, 'warn usbDebuggingOn'],
  [{ usb: '0', adbd: 'stopped', sdk: 37 }, 'pass debuggingOff'],
  [{ usb: '0', sdk: 35 }, 'pass debuggingOff'],
  [{ usb: '0', developer: '1', sdk: 35 }, 'pass developerOptionsOnly'],
  [{ usb: '0', sdk: 36 }, 'unknown debuggingMasked'],
  [{ usb: '0' }, 'unknown debuggingMasked'],
  [{ usb: '0', adbd: 'running', sdk: 36 }, 'unknown debuggingServiceRunning'],
  [{ usb: '0', adbd: 'running', sdk: 30 }, 'unknown debuggingServiceRunning'],
  [{ adbd: 'stopped', sdk: 35 }, 'unknown absent'],
])(
  'usbDebug: %j gives %s',
  ({ usb, wireless, developer, adbd = '', sdk }, expected) => {
    const check = checkUsbDebugging({
      debugSettings: {
        adbEnabled: createFact(usb),
        adbWifiEnabled: createFact(wireless),
        developmentSettingsEnabled: createFact(developer),
      },
      properties: createPropertiesFact({ 'init.svc.adbd': adbd }),
      sdk: createFact(sdk),
    });
    expect(formatVerdict(check)).toBe(expected);
  },
);
