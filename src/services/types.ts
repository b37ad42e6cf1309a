import type { Observable } from 'rxjs';
import type { DeviceProbe } from '../probe/DeviceProbe';

/** The subset of MMKV's API that Sonda uses. `set` throws if the write fails. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
  clearAll(): void;
}

export type RuntimePermission =
  | 'android.permission.ACCESS_COARSE_LOCATION'
  | 'android.permission.ACCESS_FINE_LOCATION'
  | 'android.permission.ACTIVITY_RECOGNITION'
  | 'android.permission.BLUETOOTH_CONNECT'
  | 'android.permission.BLUETOOTH_SCAN'
  | 'android.permission.READ_PHONE_STATE'
  | 'com.android.permission.GET_INSTALLED_APPS';

/** `blocked` means that Android no longer shows the permission dialog. */
export type PermissionResult = 'granted' | 'denied' | 'blocked';

export interface PickedDocument {
  uri: string;
  name: string | null;
  sizeBytes: number | null;
}

/** Android's document picker. Cancelling resolves to `[]` or `null`. */
export interface DocumentPicker {
  pickFiles(options: { allowMultiple: boolean }): Promise<PickedDocument[]>;
  /** Resolves to the directory's tree URI. */
  pickDirectory(): Promise<string | null>;
}

export interface SharedText {
  title: string;
  text: string;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface CrashReporter {
  enable(): void;
  disable(): void;
  /** Does nothing unless `enable` was called. Never throws. */
  record(error: unknown): void;
}

/** Everything outside JavaScript that the app uses. An entry point builds it. */
export interface Services {
  appPackageName: string;
  appVersion: string;
  probe: DeviceProbe;
  storage: KeyValueStore;
  picker: DocumentPicker;
  crashReporter: CrashReporter | null;
  /** Emits the current state on subscription, then each change. */
  isForeground$: Observable<boolean>;
  /** While subscribed to, emits each press of Back, which then leaves no screen. */
  backPress$: Observable<void>;
  uncaughtError$: Observable<unknown>;
  /** Returns a BCP 47 tag, such as `pt-BR`. */
  getSystemLocale(): string;
  /** Resolves to `granted` only if all of `permissions` are granted. */
  requestPermissions(
    permissions: readonly RuntimePermission[],
  ): Promise<PermissionResult>;
  shareText(content: SharedText): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  copyText(text: string): void;
  /** Deletes the app's cache directory. */
  clearCachedFiles(): Promise<void>;
  /** Applies `themeMode` to the parts of the window that Android draws. */
  setNativeThemeMode(themeMode: 'system' | 'light' | 'dark'): void;
  hideSplashScreen(): void;
}
