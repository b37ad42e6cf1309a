import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isKnown } from '../../../../domain/facts';
import type { AppSurvey } from '../../../../domain/watch/appSurvey';
import { checkWatchers } from '../../../../domain/watch/findings/watchers';
import { MessageCard } from '../../../common/MessageCard';
import { SurveyHero } from '../../../common/SurveyHero';

interface SurveyStatusProps {
  survey: AppSurvey;
  isRefreshing: boolean;
  onRetry(): void;
}

export function SurveyStatus({
  survey,
  isRefreshing,
  onRetry,
}: SurveyStatusProps): ReactElement {
  const { t } = useTranslation(['watch', 'common']);
  const { apps } = survey.appList;
  if (isKnown(apps)) {
    return (
      <SurveyHero
        finding={checkWatchers(survey)}
        appCount={apps.value.length}
        isRefreshing={isRefreshing}
      />
    );
  }
  return (
    <MessageCard
      icon="question"
      tone="unknown"
      title={t('unread.title')}
      message={t('unread.message', { cause: t(`details.${apps.missing}`) })}
      action={{
        label: t('common:retry'),
        isBusy: isRefreshing,
        onPress: onRetry,
      }}
    />
  );
}
