import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SecurityCheck } from '../../../domain/audit/securityCheck';
import { useSystemActions } from '../../../hooks/useSystemActions';
import { spacing } from '../../../theme';
import { CapsuleButton } from '../CapsuleButton';
import { ReportedApps } from '../ReportedApps';
import { Typography } from '../Typography';
import { WrapRow } from '../WrapRow';
import { getAdviceKey, SETTINGS_PAGE_BY_CHECK } from './checkListModel';
import { EvidenceList } from './EvidenceList';

export function CheckDetails({
  check,
}: {
  check: SecurityCheck;
}): ReactElement {
  const { t } = useTranslation(['audit', 'common']);
  const { openSettings } = useSystemActions();
  const [isEvidenceVisible, setIsEvidenceVisible] = useState(false);
  const settingsPage = SETTINGS_PAGE_BY_CHECK[check.id];
  return (
    <View style={styles.details}>
      <ReportedApps apps={check.apps} />
      <Typography variant="caption" color="secondaryText">
        {t(`checks.${check.id}.explanation`)}
      </Typography>
      <View>
        <Typography variant="captionStrong">{t('whatToDo')}</Typography>
        <Typography variant="caption">{t(getAdviceKey(check))}</Typography>
      </View>
      <WrapRow style={styles.actions}>
        {settingsPage !== null && (
          <CapsuleButton
            variant="text"
            label={t('common:openSettings')}
            onPress={() => openSettings(settingsPage)}
          />
        )}
        <CapsuleButton
          variant="text"
          label={t(isEvidenceVisible ? 'hideEvidence' : 'showEvidence')}
          onPress={() => setIsEvidenceVisible(!isEvidenceVisible)}
        />
      </WrapRow>
      {isEvidenceVisible && <EvidenceList evidence={check.evidence} />}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, paddingBottom: spacing.md },
  // Cancels the text buttons' padding, which aligns their labels with the text.
  actions: { margin: -spacing.sm, rowGap: 0 },
});
