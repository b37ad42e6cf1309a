import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateSettings } from '../../../hooks/useUpdateSettings';
import { CapsuleButton } from '../../common/CapsuleButton';
import { HeroCard } from '../../common/HeroCard';
import { HeroSummary } from '../../common/HeroSummary';
import { ListCard } from '../../common/ListCard';
import { ListRow } from '../../common/ListRow';
import { ScreenLayout } from '../../common/ScreenLayout';
import { SondaMark } from '../../common/SondaMark';
import { LanguageChoice } from '../Settings/components/LanguageChoice';
import { ThemeChoice } from '../Settings/components/ThemeChoice';
import { CacheDeletionNotice } from './components/CacheDeletionNotice';
import { UsageAccessRow } from './components/UsageAccessRow';

export default function OnboardingScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const updateSettings = useUpdateSettings();
  return (
    <ScreenLayout
      title={t('onboarding.title')}
      footer={
        <CapsuleButton
          label={t('onboarding.start')}
          onPress={() => updateSettings({ onboardingDone: true })}
        />
      }
    >
      <CacheDeletionNotice />
      <HeroCard>
        <HeroSummary
          leading={<SondaMark />}
          label={t('onboarding.label')}
          headline={t('onboarding.headline')}
        />
      </HeroCard>
      <ListCard>
        <LanguageChoice />
        <ThemeChoice />
      </ListCard>
      <ListCard>
        <ListRow
          icon="lock"
          iconTone="accent"
          title={t('onboarding.privacyTitle')}
          description={t('onboarding.privacyMessage')}
        />
        <UsageAccessRow />
      </ListCard>
    </ScreenLayout>
  );
}
