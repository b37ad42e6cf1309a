import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InstalledApp } from '../../../../domain/apps/installedApp';
import { getValueOrNull } from '../../../../domain/facts';
import { AppIcon } from '../../../common/AppIcon';
import { HeroCard } from '../../../common/HeroCard';
import { HeroSummary } from '../../../common/HeroSummary';
import {
  isTraitNotable,
  listAppTraits,
} from '../../../../domain/apps/appTraits';
import { formatInstallerName } from '../formatInstallerName';

const ICON_SIZE = 64;

function getAppKind({
  isSystem,
  isUpdatedSystem,
}: InstalledApp): 'unknown' | 'user' | 'system' | 'updatedSystem' {
  if (isSystem === null) return 'unknown';
  if (!isSystem) return 'user';
  return isUpdatedSystem ? 'updatedSystem' : 'system';
}

export function AppHero({ app }: { app: InstalledApp }): ReactElement {
  const { t } = useTranslation('apps');
  const installSource = getValueOrNull(app.installSource);
  const badges = [
    app.versionName && t('detail.versionBadge', { version: app.versionName }),
    installSource && formatInstallerName(installSource, t),
  ];
  const hasNotableTrait = listAppTraits(app).some(trait =>
    isTraitNotable(app, trait),
  );
  // Grey rather than the accent: green behind an app's name reads as approval.
  return (
    <HeroCard tone={hasNotableTrait ? 'warn' : 'unknown'} testID="app-hero">
      <HeroSummary
        leading={<AppIcon packageName={app.packageName} size={ICON_SIZE} />}
        label={t(`kind.${getAppKind(app)}`)}
        headline={app.label}
        caption={app.packageName}
        badges={badges.filter(badge => badge !== null)}
      />
    </HeroCard>
  );
}
