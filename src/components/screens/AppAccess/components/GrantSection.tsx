import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SurveyedApp } from '../../../../domain/watch/appSurvey';
import {
  filterGrants,
  GRANT_DEFINITIONS,
  listPowers,
  type Power,
} from '../../../../domain/watch/powers';
import { useSystemActions } from '../../../../hooks/useSystemActions';
import { ListCard } from '../../../common/ListCard';
import { ListRow } from '../../../common/ListRow';
import { Notice } from '../../../common/Notice';
import { ICON_BY_POWER } from '../../../common/PowerBadges';
import { Section } from '../../../common/Section';
import { Typography } from '../../../common/Typography';

export function GrantSection({
  surveyedApp,
}: {
  surveyedApp: SurveyedApp;
}): ReactElement {
  const { t } = useTranslation('watch');
  const { openSettings } = useSystemActions();
  const { app, grants, unreadGrants } = surveyedApp;

  function renderPowerRow(power: Power): ReactElement {
    const powerGrants = filterGrants(grants, power);
    // Once the first grant is revoked, the row leads to the page of the next.
    const { page } = GRANT_DEFINITIONS[powerGrants[0]!];
    return (
      <ListRow
        key={power}
        icon={ICON_BY_POWER[power]}
        title={t(`powers.${power}.title`)}
        description={powerGrants.map(grant => t(`grants.${grant}`)).join(' · ')}
        testID={`revoke-${power}`}
        onPress={() => openSettings(page, app.packageName)}
      />
    );
  }

  return (
    <Section label={t('access.grantsLabel')}>
      {unreadGrants.length > 0 && <Notice message={t('access.incomplete')} />}
      {grants.length + unreadGrants.length === 0 && (
        <Notice message={t('access.none')} />
      )}
      {grants.length > 0 && (
        <>
          <Typography variant="caption" color="secondaryText">
            {t('access.grantsHint')}
          </Typography>
          <ListCard>{listPowers(grants).map(renderPowerRow)}</ListCard>
        </>
      )}
    </Section>
  );
}
