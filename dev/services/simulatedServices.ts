import { distinctUntilChanged, NEVER, Observable } from 'rxjs';
import packageJson from '../../package.json';
import type {
  PermissionResult,
  RuntimePermission,
  Services,
} from '../../src/services/types';
import type { SimulatedPhone } from '../phones/simulatedPhone';
import { logActivity, setPermissionState } from '../phones/system/systemState';

type SimulatedServices = Omit<
  Services,
  | 'probe'
  | 'storage'
  | 'picker'
  | 'crashReporter'
  | 'uncaughtError$'
  | 'getSystemLocale'
>;

function answerPermissionRequest(
  phone: SimulatedPhone,
  permissions: readonly RuntimePermission[],
): PermissionResult {
  const getState = (permission: RuntimePermission) =>
    phone.system.getState().permissions[permission];
  for (const permission of permissions) {
    if (getState(permission) === 'prompt')
      setPermissionState(phone, permission, 'granted');
  }
  const states = permissions.map(getState);
  if (states.includes('blocked')) return 'blocked';
  return states.includes('denied') ? 'denied' : 'granted';
}

/** The services that need no browser, shared by the preview and the Jest tests. */
export function createSimulatedServices(
  phone: SimulatedPhone,
): SimulatedServices {
  return {
    appPackageName: 'com.sonda',
    appVersion: packageJson.version,
    isForeground$: new Observable<boolean>(subscriber => {
      subscriber.next(phone.system.getState().isForeground);
      return phone.system.subscribe(state =>
        subscriber.next(state.isForeground),
      );
    }).pipe(distinctUntilChanged()),
    backPress$: NEVER,
    async requestPermissions(permissions) {
      logActivity(phone, {
        title: 'Requested permission',
        text: permissions.join('\n'),
      });
      return answerPermissionRequest(phone, permissions);
    },
    shareText: async ({ title, text }) =>
      logActivity(phone, { title: `Shared text: ${title}`, text }),
    shareFile: async ({ fileName, text }) =>
      logActivity(phone, { title: `Shared file: ${fileName}`, text, fileName }),
    copyText: text => logActivity(phone, { title: 'Copied', text }),
    async clearCachedFiles() {
      phone.system.setState({ documents: new Map(), directories: new Map() });
    },
    // A simulated phone has no native window.
    setNativeThemeMode() {},
    hideSplashScreen() {},
  };
}
