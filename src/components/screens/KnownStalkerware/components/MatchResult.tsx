import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { checkStalkerware } from '../../../../domain/watch/findings/stalkerware';
import type { IndicatorList } from '../../../../domain/watch/indicators/indicatorList';
import { useAppSurvey } from '../../../../hooks/useAppSurvey';
import { CapsuleButton } from '../../../common/CapsuleButton';
import { FlaggedApps } from '../../../common/FlaggedApps';
import { LoadingBlocks } from '../../../common/LoadingBlocks';
import { SurveyHero } from '../../../common/SurveyHero';
import { Typography } from '../../../common/Typography';

const SKELETON_HEIGHTS = [112];

export function MatchResult({
  list,
}: {
  list: IndicatorList | null;
}): ReactElement {
  const { t } = useTranslation(['watch', 'common']);
  const { survey, isRefreshing, refreshSurvey } = useAppSurvey();
  if (survey === null) return <LoadingBlocks heights={SKELETON_HEIGHTS} />;

  const finding = checkStalkerware(survey, list);
  return (
    <>
      <SurveyHero
        finding={finding}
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
      <Typography variant="caption" color="secondaryText">
        {t('list.caveat')}
      </Typography>
    </>
  );
}
