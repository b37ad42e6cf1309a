import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SurveyedApp } from '../../../../domain/watch/appSurvey';
import { listPowers } from '../../../../domain/watch/powers';
import { useStackNavigation } from '../../../../routes/navigationHooks';
import { ListCard } from '../../../common/ListCard';
import { ListRow } from '../../../common/ListRow';

/** The app's powers. Some, such as accessibility, are not in its permission list. */
export function PowersRow({
  surveyedApp: { app, grants },
}: {
  surveyedApp: SurveyedApp;
}): ReactElement | null {
  const { t } = useTranslation('watch');
  const navigation = useStackNavigation();
  if (grants.length === 0) return null;
  return (
    <ListCard>
      <ListRow
        icon="eye"
        title={t('access.grantsLabel')}
        description={listPowers(grants)
          .map(power => t(`powers.${power}.title`))
          .join(' · ')}
        testID="app-powers"
        onPress={() =>
          navigation.navigate('AppAccess', { packageName: app.packageName })
        }
      />
    </ListCard>
  );
}
