import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme';
import { HeroCard } from '../../common/HeroCard';
import { HeroSummary } from '../../common/HeroSummary';
import { LIST_PROPS, ScreenLayout } from '../../common/ScreenLayout';
import { Section } from '../../common/Section';
import { SondaMark } from '../../common/SondaMark';
import { LicenseCard, type LicenseNotice } from './components/LicenseCard';
import licenses from './licenses.json';

export default function AboutScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { appVersion } = useServices();
  const [expandedName, setExpandedName] = useState<string | null>(null);
  return (
    <ScreenLayout title={t('about.title')} isScrollable={false}>
      <FlashList<LicenseNotice>
        {...LIST_PROPS}
        data={licenses}
        extraData={expandedName}
        keyExtractor={notice => notice.name}
        ListHeaderComponent={
          <View style={styles.header}>
            <HeroCard>
              <HeroSummary
                leading={<SondaMark />}
                label={t('about.version', { version: appVersion })}
                headline="Sonda"
                caption={t('onboarding.privacyMessage')}
              />
            </HeroCard>
            <Section label={t('about.licences')} />
          </View>
        }
        renderItem={({ item }) => (
          <LicenseCard
            notice={item}
            isExpanded={item.name === expandedName}
            onPress={() =>
              setExpandedName(item.name === expandedName ? null : item.name)
            }
          />
        )}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
