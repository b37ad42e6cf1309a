import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  assessInstall,
  type InstallTarget,
} from '../../../../domain/apk/install/installImpact';
import {
  getMinApiLevel,
  getTargetApiLevel,
} from '../../../../domain/apk/manifest/packageInfo';
import type { ApkFile } from '../../../../domain/apk/readApkFile';
import { formatSdkLevel } from '../../../../domain/apps/androidVersions';
import { getValueOrNull } from '../../../../domain/facts';
import { sanitizeText } from '../../../../domain/text/sanitizeText';
import type { VerificationState } from '../../../../hooks/useApkFile';
import { ListCard } from '../../../common/ListCard';
import { ListRow } from '../../../common/ListRow';
import { ICON_BY_STATUS } from '../../../common/StatusBadge';
import { getHeroTone, listFindings } from '../apkDetailModel';
import { ImpactHero } from './ImpactHero';
import { PermissionChangeCard } from './PermissionChangeCard';

interface ImpactSummaryProps {
  file: ApkFile;
  target: InstallTarget;
  verification: VerificationState;
}

export function ImpactSummary({
  file,
  target,
  verification,
}: ImpactSummaryProps): ReactElement {
  const { t } = useTranslation('apk');
  const { apk } = file;
  const impact = useMemo(() => assessInstall(file, target), [file, target]);
  const findings = listFindings(impact, verification);
  const { added = [], removed = [] } = impact.permissionChanges ?? {};
  const messageValues = {
    minSdk:
      typeof apk.minSdk === 'string'
        ? `Android ${sanitizeText(apk.minSdk)}`
        : formatSdkLevel(getMinApiLevel(apk)),
    targetSdk: formatSdkLevel(getTargetApiLevel(apk)),
    deviceSdk: target.sdk === null ? '' : formatSdkLevel(target.sdk),
    abis: sanitizeText(apk.abis.join(', ')),
  };

  return (
    <>
      <ImpactHero
        apk={apk}
        installedApp={getValueOrNull(target.installedApp)}
        impact={impact}
        tone={getHeroTone(findings)}
      />
      {findings.length > 0 && (
        <ListCard testID="apk-findings">
          {findings.map(({ id, status }) => (
            <ListRow
              key={id}
              icon={ICON_BY_STATUS[status]}
              iconTone={status}
              title={t(`findings.${id}.title`)}
              description={t(`findings.${id}.message`, messageValues)}
            />
          ))}
        </ListCard>
      )}
      {added.length > 0 && (
        <PermissionChangeCard change="added" names={added} />
      )}
      {removed.length > 0 && (
        <PermissionChangeCard change="removed" names={removed} />
      )}
    </>
  );
}
