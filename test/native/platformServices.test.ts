import { AppState } from 'react-native';
import { installNativeModules } from '../support/nativeModules';

const nativeModules = installNativeModules();
const services =
  require('../../src/platform/platformServices').createPlatformServices();
const { readDeviceBasics } = require('../../src/platform/deviceBasics');

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

function createPickerError(code) {
  return Object.assign(new Error(code), { code });
}

test.each([
  ['granted', 'granted', 'granted'],
  ['denied', 'granted', 'denied'],
  ['blocked', 'granted', 'blocked'],
])(
  'permission statuses %s and %s give %s',
  async (fineStatus, coarseStatus, expected) => {
    nativeModules.RNPermissions.requestMultiple.mockResolvedValueOnce({
      [FINE_LOCATION]: fineStatus,
      [COARSE_LOCATION]: coarseStatus,
    });
    expect(
      await services.requestPermissions([FINE_LOCATION, COARSE_LOCATION]),
    ).toBe(expected);
  },
);

test('a picked file has its URI, name and size', async () => {
  nativeModules.RNDocumentPicker.pick.mockResolvedValueOnce([
    {
      uri: 'content://files/1',
      name: 'app.apk',
      size: 7,
      type: 'application/zip',
    },
  ]);
  expect(await services.picker.pickFiles({ allowMultiple: true })).toEqual([
    { uri: 'content://files/1', name: 'app.apk', sizeBytes: 7 },
  ]);
});

test('cancelling the directory picker is not an error', async () => {
  nativeModules.RNDocumentPicker.pickDirectory.mockRejectedValueOnce(
    createPickerError('OPERATION_CANCELED'),
  );
  expect(await services.picker.pickDirectory()).toBeNull();
});

test('another picker failure rejects', async () => {
  nativeModules.RNDocumentPicker.pick.mockRejectedValueOnce(
    createPickerError('NULL_PRESENTER'),
  );
  await expect(
    services.picker.pickFiles({ allowMultiple: false }),
  ).rejects.toThrow('NULL_PRESENTER');
});

test('short text is shared inside the intent', async () => {
  await services.shareText({ title: 'CPU', text: '8 cores' });
  expect(nativeModules.ShareModule.share.mock.lastCall[0]).toEqual({
    title: 'CPU',
    message: '8 cores',
  });
});

test('text too long for an intent is shared as a file', async () => {
  const text = 'x'.repeat(300_000);
  await services.shareText({ title: 'Report', text });
  expect(nativeModules.DeviceProbe.shareFile).toHaveBeenLastCalledWith(
    'sonda.txt',
    'text/plain',
    text,
  );
});

test('a failed cache deletion rejects with its cause', async () => {
  nativeModules.DeviceProbe.clearCachedFiles.mockResolvedValueOnce(
    '{"missing":"error","detail":"EIO"}',
  );
  await expect(services.clearCachedFiles()).rejects.toThrow('EIO');
});

test('copied text reaches the clipboard', () => {
  services.copyText('arm64-v8a');
  expect(nativeModules.RNCClipboard.setString).toHaveBeenCalledWith(
    'arm64-v8a',
  );
});

test('the "unknown" sentinel of device-info is absent', async () => {
  expect(JSON.parse(await readDeviceBasics()).value.brand).toEqual({
    missing: 'absent',
  });
});

test('a failed device-info read affects only its own field', async () => {
  nativeModules.RNDeviceInfo.getBatteryLevel.mockRejectedValueOnce(
    new Error('No battery'),
  );
  expect(JSON.parse(await readDeviceBasics()).value).toMatchObject({
    batteryLevel: { missing: 'error' },
    sdk: { value: 36 },
  });
});

test('isForeground$ follows AppState', () => {
  const states = [];
  services.isForeground$.subscribe(isForeground => states.push(isForeground));
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener('background');
  listener('active');
  expect(states).toEqual([true, false, true]);
});
