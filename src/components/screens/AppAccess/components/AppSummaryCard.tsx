import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SurveyedApp } from '../../../../domain/watch/appSurvey';
import { useFormatter } from '../../../../hooks/useFormatter';
import { spacing } from '../../../../theme';
import { AppIdentity } from '../../../common/AppIdentity';
import { ListCard } from '../../../common/ListCard';
import { FlagReasons } from '../../../common/FlaggedApps/FlagReasons';
import { Typography } from '../../../common/Typography';

export function AppSummaryCard({
  surveyedApp,
}: {
  surveyedApp: SurveyedApp;
}): ReactElement {
  const { t } = useTranslation('watch');
  const { formatDateTime } = useFormatter();
  const { app, flag } = surveyedApp;
  return (
    <ListCard>
      <AppIdentity packageName={app.packageName} label={app.label}>
        {app.installedAt !== null && (
          <Typography variant="caption">
            {t('access.installedOn', { date: formatDateTime(app.installedAt) })}
          </Typography>
        )}
      </AppIdentity>
      {flag !== null && (
        <View style={styles.flag}>
          <FlagReasons app={flag} />
          <Typography variant="caption" color="secondaryText">
            {t('flagged.caveat')}
          </Typography>
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  flag: { gap: spacing.sm, paddingVertical: spacing.md },
});
