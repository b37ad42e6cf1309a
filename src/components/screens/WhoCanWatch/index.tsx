import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSurvey } from '../../../hooks/useAppSurvey';
import { FlaggedApps } from '../../common/FlaggedApps';
import { ListCard } from '../../common/ListCard';
import { LoadingBlocks } from '../../common/LoadingBlocks';
import { ScreenLayout } from '../../common/ScreenLayout';
import { StalkerwareListRow } from '../../common/StalkerwareListRow';
import { LimitsSection } from './components/LimitsSection';
import { PowerTiles } from './components/PowerTiles';
import { SurveyStatus } from './components/SurveyStatus';

const SKELETON_HEIGHTS = [112, 128, 128, 128];

export default function WhoCanWatchScreen(): ReactElement {
  const { t } = useTranslation('watch');
  const { survey, isRefreshing, refreshSurvey } = useAppSurvey();
  return (
    <ScreenLayout title={t('title')}>
      {survey === null ? (
        <LoadingBlocks heights={SKELETON_HEIGHTS} />
      ) : (
        <>
          <SurveyStatus
            survey={survey}
            isRefreshing={isRefreshing}
            onRetry={refreshSurvey}
          />
          <FlaggedApps apps={survey.flaggedApps} />
          <PowerTiles survey={survey} />
        </>
      )}
      <ListCard>
        <StalkerwareListRow />
      </ListCard>
      <LimitsSection />
    </ScreenLayout>
  );
}
