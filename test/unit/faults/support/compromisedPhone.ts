import {
  findSimulatedApp,
  installApp,
  setAdmin,
  setSpecialAccess,
} from '../../../../dev/phones/apps/appsState';
import { PACKAGE_NAMES } from '../../../../dev/phones/apps/packageNames';
import { MONITORING_APP } from '../../../../dev/phones/apps/userApps';
import { createSimulatedPhone } from '../../../../dev/phones/simulatedPhone';
import { setPermissionState } from '../../../../dev/phones/system/systemState';
import {
  COMPANY_CERTIFICATE,
  COMPANY_PROXY,
  setServiceEnabled,
} from '../../../../dev/phones/watch/watchState';
import type { RuntimePermission } from '../../../../src/services/types';

const KEPT_PACKAGES = ['android', PACKAGE_NAMES.sonda, PACKAGE_NAMES.chat];

/**
 * A phone with a finding in every check, so that any pass is a false pass. It
 * has few apps and a small subnet because it is read thousands of times.
 */
export function createCompromisedPhone() {
  const phone = createSimulatedPhone('rooted');
  phone.apps.setState(({ apps }) => ({
    apps: apps.filter(app => KEPT_PACKAGES.includes(app.packageName)),
    adminPackages: [],
  }));
  installApp(phone, MONITORING_APP);
  installApp(phone, {
    ...findSimulatedApp(phone, PACKAGE_NAMES.chat)!,
    packageName: 'constructor',
    launcherActivity: null,
    grantedPermissions: ['constructor'],
    deniedPermissions: ['__proto__'],
  });
  setAdmin(phone, PACKAGE_NAMES.monitoringApp, true);
  setSpecialAccess(phone, PACKAGE_NAMES.chat, 'overlay', true);
  setServiceEnabled(phone, PACKAGE_NAMES.monitoringApp, 'accessibility', true);
  phone.audit.setState({ encryptionStatus: 1, hasWorkProfile: true });
  phone.watch.setState({
    userCertificates: [COMPANY_CERTIFICATE],
    defaultProxy: COMPANY_PROXY,
  });
  phone.radios.setState({
    isVpnActive: true,
    hasSeparatedTag: true,
    linkAddresses: [{ address: '192.168.1.9', prefixLength: 28 }],
  });
  phone.apk.setState({ archiveParserResult: 'withoutCertificates' });
  for (const permission of Object.keys(phone.system.getState().permissions)) {
    setPermissionState(phone, permission as RuntimePermission, 'granted');
  }
  return phone;
}
