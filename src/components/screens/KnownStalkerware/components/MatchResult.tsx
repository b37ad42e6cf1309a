import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { checkStalkerware } from '../../../../domain/watch/findings/stalkerware';
import type { IndicatorList } from '../../../../domain/watch/indicators/indicatorList';
import { useAppSurvey } from '../../../../hooks/useAppSurvey';
import { useStackNavigation } from '../../../../routes/navigationHooks';
import { CapsuleButton } from '../../../common/CapsuleButton';
import { FlaggedApps } from '../../../common/FlaggedApps';
import { LoadingBlocks } from '../../../common/LoadingBlocks';
import { Notice } from '../../../common/Notice';
import { SurveyHero } from '../../../common/SurveyHero';
import { Typography } from '../../../common/Typography';

const SKELETON_HEIGHTS = [112];

export function MatchResult({
  list,
}: {
  list: IndicatorList | null;
}): ReactElement {
  const { t } = useTranslation(['watch', 'common']);
  const navigation = useStackNavigation();
  const { survey, isRefreshing, refreshSurvey } = useAppSurvey();
  if (survey === null) return <LoadingBlocks heights={SKELETON_HEIGHTS} />;

  const finding = checkStalkerware(survey, list);
  const unmatchedCount = survey.flaggedApps.filter(
    app => app.match === null,
  ).length;
  // A green card would read as an all-clear while an app is flagged.
  const isNeutral = finding.status === 'pass' && unmatchedCount > 0;
  return (
    <>
      <SurveyHero
        finding={finding}
        tone={isNeutral ? 'unknown' : undefined}
        appCount={survey.surveyedApps.length}
        isRefreshing={isRefreshing}
      />
      {finding.status === 'unknown' && list !== null && (
        <CapsuleButton
          variant="outlined"
          label={t('common:retry')}
          isBusy={isRefreshing}
          onPress={refreshSurvey}
        />
      )}
      <FlaggedApps
        apps={survey.flaggedApps.filter(app => app.match !== null)}
      />
      {unmatchedCount > 0 && (
        <Notice
          icon="eye"
          tone="warn"
          message={t('list.otherFlaggedApps', { count: unmatchedCount })}
          action={{
            label: t('title'),
            onPress: () =>
              navigation.navigate('WhoCanWatch', undefined, { pop: true }),
          }}
        />
      )}
      <Typography variant="caption" color="secondaryText">
        {t('list.caveat')}
      </Typography>
    </>
  );
}
