import type {
  DefaultProxy,
  UserCertificate,
} from '../../../src/probe/schemas/watch/protectionSettings';
import { PACKAGE_NAMES } from '../apps/packageNames';
import type { PhoneProfile } from '../profiles';
import type { SimulatedPhone } from '../simulatedPhone';

export type ServiceKind = 'accessibility' | 'notificationListener' | 'keyboard';

export interface WatchState {
  /** The packages whose service of each kind is enabled. */
  enabledServices: Record<ServiceKind, string[]>;
  isDeviceSecure: boolean;
  userCertificates: UserCertificate[];
  defaultProxy: DefaultProxy | null;
  /** The content of `assets/ioc.yaml` in Sonda's own APK. */
  indicatorAsset: Uint8Array | null;
}

export const COMPANY_CERTIFICATE: UserCertificate = {
  alias: 'user:7f3a91c2.0',
  subject: {
    value: 'CN=Example Corp Inspection CA,O=Example Corp\\, Inc.,C=US',
  },
};

export const COMPANY_PROXY: DefaultProxy = {
  host: 'proxy.corp.example.com',
  port: 8080,
  pacUrl: '',
};

export function createWatchState(profile: PhoneProfile): WatchState {
  const isManaged = profile === 'managed';
  const monitoringPackages =
    profile === 'watched' ? [PACKAGE_NAMES.monitoringApp] : [];
  return {
    enabledServices: {
      accessibility: [
        PACKAGE_NAMES.passwordManager,
        PACKAGE_NAMES.screenReader,
        ...monitoringPackages,
      ],
      notificationListener: [
        'com.google.android.apps.nexuslauncher',
        'com.google.android.as',
        PACKAGE_NAMES.watchCompanion,
        ...monitoringPackages,
      ],
      keyboard: [PACKAGE_NAMES.systemKeyboard, PACKAGE_NAMES.keyboard],
    },
    isDeviceSecure: profile !== 'rooted',
    userCertificates: isManaged ? [COMPANY_CERTIFICATE] : [],
    defaultProxy: isManaged ? COMPANY_PROXY : null,
    indicatorAsset: null,
  };
}

export function setServiceEnabled(
  phone: SimulatedPhone,
  packageName: string,
  kind: ServiceKind,
  isEnabled: boolean,
): void {
  const { enabledServices } = phone.watch.getState();
  const otherPackages = enabledServices[kind].filter(
    name => name !== packageName,
  );
  phone.watch.setState({
    enabledServices: {
      ...enabledServices,
      [kind]: isEnabled ? [...otherPackages, packageName] : otherPackages,
    },
  });
}
