import Clipboard from '@react-native-clipboard/clipboard';
import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import DeviceInfo from 'react-native-device-info';
import { createMMKV } from 'react-native-mmkv';
import { createDeviceProbe } from '../probe/DeviceProbe';
import type { Services } from '../services/types';
import { backPress$, isForeground$, uncaughtError$ } from './appEvents';
import { documentPicker } from './documentPicker';
import { clearCachedFiles, shareFile, shareText } from './nativeCommands';
import { nativeFactSource } from './nativeFactSource';
import { requestPermissions } from './permissions';

export function createPlatformServices(): Services {
  return {
    appPackageName: DeviceInfo.getBundleId(),
    appVersion: DeviceInfo.getVersion(),
    probe: createDeviceProbe(nativeFactSource),
    // By default MMKV discards the whole store after a checksum error.
    storage: createMMKV({ id: 'sonda', recoveryStrategy: 'recover-on-error' }),
    picker: documentPicker,
    crashReporter: null,
    isForeground$,
    backPress$,
    uncaughtError$,
    getSystemLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
    requestPermissions,
    shareText,
    shareFile,
    copyText: text => Clipboard.setString(text),
    clearCachedFiles,
    setNativeThemeMode: themeMode =>
      Appearance.setColorScheme(
        themeMode === 'system' ? 'unspecified' : themeMode,
      ),
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
  };
}
