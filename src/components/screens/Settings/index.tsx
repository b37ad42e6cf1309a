import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../routes/navigationHooks';
import { useServices } from '../../../services/ServicesContext';
import { REFRESH_INTERVALS_SEC } from '../../../store/settingsStore';
import { ListCard } from '../../common/ListCard';
import { ListRow } from '../../common/ListRow';
import { ScreenLayout } from '../../common/ScreenLayout';
import { Section } from '../../common/Section';
import { AccentChoice } from './components/AccentChoice';
import { CaptureRow } from './components/CaptureRow';
import { CardOrderSection } from './components/CardOrderSection';
import { CrashReportingRow } from './components/CrashReportingRow';
import { DeleteAllRow } from './components/DeleteAllRow';
import { LanguageChoice } from './components/LanguageChoice';
import { SettingChoice } from './components/SettingChoice';
import { ThemeChoice } from './components/ThemeChoice';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { appVersion } = useServices();
  const navigation = useStackNavigation();
  return (
    <ScreenLayout title={t('title')}>
      <Section label={t('sections.appearance')}>
        <ListCard>
          <ThemeChoice />
          <AccentChoice />
          <LanguageChoice />
        </ListCard>
      </Section>
      <Section label={t('sections.live')}>
        <ListCard>
          <SettingChoice
            settingKey="refreshSec"
            label={t('refresh')}
            options={REFRESH_INTERVALS_SEC}
            getOptionLabel={count => t('seconds', { count })}
          />
        </ListCard>
      </Section>
      <CardOrderSection />
      <Section label={t('sections.data')}>
        <ListCard>
          <CrashReportingRow />
          <CaptureRow />
          <DeleteAllRow />
        </ListCard>
      </Section>
      <ListCard>
        <ListRow
          icon="circle-info"
          title={t('about.title')}
          description={t('about.description', { version: appVersion })}
          testID="open-about"
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
    </ScreenLayout>
  );
}
