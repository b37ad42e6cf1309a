import { type Fact, getValueOrNull, isKnown, mapFact } from '../../facts';
import {
  createAppListEvidence,
  createReportedApp,
  createShortListVerdict,
  listKnownApps,
} from '../appEvidence';
import type { AuditFacts } from '../auditFacts';
import {
  createCheck,
  createEvidence,
  createListEvidence,
  createUnknownVerdict,
} from '../checkBuilders';
import { ENOENT, formatErrno, NO_ERROR } from '../errno';
import {
  hasTestKeys,
  isWritablePartition,
  type Mount,
  parseSystemMounts,
  PRIMARY_SU_PATH,
  ROOT_MANAGER_PACKAGES,
} from '../rootSigns';
import type { SecurityCheck, Verdict } from '../securityCheck';

function decideVerdict(
  { suPaths, buildTags, appList }: AuditFacts,
  systemMounts: Fact<Mount[]>,
  hasRootManager: boolean,
): Verdict {
  const pathStatuses = getValueOrNull(suPaths) ?? [];
  const mounts = getValueOrNull(systemMounts) ?? [];
  if (pathStatuses.some(({ errno }) => errno === NO_ERROR)) {
    return { status: 'fail', detail: 'suBinary' };
  }
  if (mounts.some(isWritablePartition)) {
    return { status: 'fail', detail: 'writableSystem' };
  }
  if (hasRootManager) return { status: 'fail', detail: 'rootManager' };
  if (isKnown(buildTags) && hasTestKeys(buildTags.value)) {
    return { status: 'fail', detail: 'testKeys' };
  }

  const isSuAbsent = pathStatuses.some(
    ({ path, errno }) => path === PRIMARY_SU_PATH && errno === ENOENT,
  );
  if (!isSuAbsent || mounts.length === 0 || !isKnown(buildTags)) {
    return createUnknownVerdict(suPaths, systemMounts, buildTags);
  }
  if (!appList.isFull) return createShortListVerdict(appList);
  return { status: 'pass', detail: 'noRootSigns' };
}

export function checkRoot(facts: AuditFacts): SecurityCheck {
  const { appList, buildTags, mountTable, suPaths } = facts;
  const systemMounts = mapFact(mountTable, parseSystemMounts);
  const rootManagers = listKnownApps(appList).filter(app =>
    ROOT_MANAGER_PACKAGES.includes(app.packageName),
  );
  const evidence = [
    createEvidence('Build.TAGS', buildTags),
    ...createListEvidence(
      '/proc/self/mounts',
      systemMounts,
      mount => `${mount.mountPoint} ${mount.fileSystem} ${mount.accessMode}`,
    ),
    ...createListEvidence(
      'stat()',
      suPaths,
      ({ path, errno }) => `${path} ${formatErrno(errno)}`,
    ),
    createAppListEvidence(appList),
    ...rootManagers.map(app =>
      createEvidence('getInstalledPackages()', { value: app.packageName }),
    ),
  ];
  return createCheck(
    'root',
    decideVerdict(facts, systemMounts, rootManagers.length > 0),
    evidence,
    rootManagers.map(app => createReportedApp(app, null)),
  );
}
