import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type AppTrait,
  isTraitNotable,
  listAppTraits,
} from '../../../../domain/apps/appTraits';
import type { InstalledApp } from '../../../../domain/apps/installedApp';
import type { SettingsPage } from '../../../../domain/system/settingsPages';
import { useSystemActions } from '../../../../hooks/useSystemActions';
import type { IconName } from '../../../common/Icon';
import { ListCard } from '../../../common/ListCard';
import { ListRow } from '../../../common/ListRow';
import { Section } from '../../../common/Section';

const TRAIT_ROWS: Record<AppTrait, { icon: IconName; page: SettingsPage }> = {
  admin: { icon: 'user-shield', page: 'deviceAdmins' },
  overlay: { icon: 'layer-group', page: 'overlay' },
  hidden: { icon: 'eye-slash', page: 'appDetails' },
  disabled: { icon: 'ban', page: 'appDetails' },
};

function getHiddenReason(
  app: InstalledApp,
): 'misplacedSystem' | 'launcherDisabled' | 'noLauncher' {
  if (app.isSystem) return 'misplacedSystem';
  return app.launcherEntry === 'disabled' ? 'launcherDisabled' : 'noLauncher';
}

/** Explains each badge of `app`, and opens the settings page that controls it. */
export function TraitSection({
  app,
}: {
  app: InstalledApp;
}): ReactElement | null {
  const { t } = useTranslation('apps');
  const { openSettings } = useSystemActions();
  const traits = listAppTraits(app);
  if (traits.length === 0) return null;

  return (
    <Section label={t('section.traits')}>
      <ListCard>
        {traits.map(trait => {
          const textKey = trait === 'hidden' ? getHiddenReason(app) : trait;
          return (
            <ListRow
              key={trait}
              icon={TRAIT_ROWS[trait].icon}
              iconTone={isTraitNotable(app, trait) ? 'warn' : undefined}
              title={t(`trait.${textKey}.title`)}
              description={t(`trait.${textKey}.message`)}
              onPress={() =>
                openSettings(TRAIT_ROWS[trait].page, app.packageName)
              }
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
