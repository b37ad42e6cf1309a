import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InstallImpact } from '../../../../domain/apk/install/installImpact';
import { getLongVersionCode } from '../../../../domain/apk/manifest/packageInfo';
import type { Apk } from '../../../../domain/apk/readApk';
import type { InstalledApp } from '../../../../domain/apps/installedApp';
import { sanitizeText } from '../../../../domain/text/sanitizeText';
import { useFormatter } from '../../../../hooks/useFormatter';
import type { Tone } from '../../../../theme';
import { HeroCard } from '../../../common/HeroCard';
import { HeroSummary } from '../../../common/HeroSummary';

const MAX_VERSION_LENGTH = 30;

interface ImpactHeroProps {
  apk: Apk;
  installedApp: InstalledApp | null;
  impact: InstallImpact;
  tone: Tone;
}

// Android orders versions by their code, which the name need not reflect.
function formatVersion(name: string | null, code: number | null): string {
  return name
    ? `${sanitizeText(name, MAX_VERSION_LENGTH)} (${code})`
    : String(code);
}

export function ImpactHero({
  apk,
  installedApp,
  impact,
  tone,
}: ImpactHeroProps): ReactElement {
  const { t } = useTranslation('apk');
  const { formatNumber } = useFormatter();
  const { versionChange, permissionChanges } = impact;
  const isRefused = tone === 'fail' || tone === 'warn';
  const changeName = t(`impact.versionChange.${versionChange}`);

  function formatCaption(): string {
    // "Not installed" would read as the reason for the refusal.
    if (isRefused && versionChange === 'newApp')
      return t('impact.refusedCaption');
    return t(`impact.caption.${versionChange}`, {
      installedVersion:
        installedApp === null
          ? ''
          : formatVersion(installedApp.versionName, installedApp.versionCode),
      fileVersion: formatVersion(apk.versionName, getLongVersionCode(apk)),
    });
  }

  function listPermissionBadges(): string[] {
    if (permissionChanges === null) return [];
    const badges = (['added', 'removed'] as const).flatMap(change => {
      const count = permissionChanges[change].length;
      return count === 0
        ? []
        : [t(`impact.${change}Count`, { count, total: formatNumber(count) })];
    });
    return badges.length > 0 ? badges : [t('impact.samePermissions')];
  }

  return (
    <HeroCard tone={tone} testID="apk-impact">
      <HeroSummary
        label={t('impact.label')}
        headline={isRefused ? t('impact.refused') : changeName}
        caption={formatCaption()}
        badges={[...(isRefused ? [changeName] : []), ...listPermissionBadges()]}
      />
    </HeroCard>
  );
}
