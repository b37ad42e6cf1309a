import type { ParseKeys } from 'i18next';
import type { CheckReason } from '../../../domain/audit/checkReasons';
import type {
  CheckId,
  CheckStatus,
  SecurityCheck,
} from '../../../domain/audit/securityCheck';
import type { SettingsPage } from '../../../domain/system/settingsPages';
import type { IconName } from '../Icon';

export const ICON_BY_CHECK: Record<CheckId, IconName> = {
  admin: 'user-shield',
  overlay: 'layer-group',
  hidden: 'eye-slash',
  bootloader: 'lock',
  mdm: 'briefcase',
  encryption: 'key',
  selinux: 'shield-halved',
  usbDebug: 'plug',
  root: 'hashtag',
};

/** Android has no settings page for SELinux. */
export const SETTINGS_PAGE_BY_CHECK: Record<CheckId, SettingsPage | null> = {
  admin: 'deviceAdmins',
  overlay: 'overlay',
  hidden: 'appDetails',
  bootloader: 'developerOptions',
  mdm: 'management',
  encryption: 'security',
  selinux: null,
  usbDebug: 'developerOptions',
  root: 'appDetails',
};

const ADVICE_KEY_BY_REASON: Partial<Record<CheckReason, ParseKeys<'audit'>>> = {
  incompleteAppList: 'advice.incompleteAppList',
  explainedHiddenApps: 'advice.explainedHiddenApps',
  bootCustomKey: 'advice.bootCustomKey',
  workProfile: 'advice.workProfile',
  organizationOwned: 'advice.workProfile',
  testKeys: 'advice.testKeys',
};

export interface CheckGroup {
  name: 'findings' | 'unknown' | 'passed';
  checks: SecurityCheck[];
}

/** Groups `checks` with the most severe first, and omits empty groups. */
export function groupChecks(checks: readonly SecurityCheck[]): CheckGroup[] {
  const filterChecksByStatus = (status: CheckStatus) =>
    checks.filter(check => check.status === status);
  const groups: CheckGroup[] = [
    {
      name: 'findings',
      checks: [
        ...filterChecksByStatus('fail'),
        ...filterChecksByStatus('warn'),
      ],
    },
    { name: 'unknown', checks: filterChecksByStatus('unknown') },
    { name: 'passed', checks: filterChecksByStatus('pass') },
  ];
  return groups.filter(group => group.checks.length > 0);
}

export function getAdviceKey({
  id,
  status,
  detail,
}: SecurityCheck): ParseKeys<'audit'> {
  const specificKey = ADVICE_KEY_BY_REASON[detail];
  if (specificKey !== undefined) return specificKey;
  if (status === 'pass') return 'advice.pass';
  return status === 'unknown'
    ? `checks.${id}.unknownAdvice`
    : `checks.${id}.findingAdvice`;
}
