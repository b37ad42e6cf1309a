import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppAccess } from '../../../hooks/useAppAccess';
import { useRouteParams } from '../../../routes/navigationHooks';
import { LoadingBlocks } from '../../common/LoadingBlocks';
import { MessageCard } from '../../common/MessageCard';
import { RemovalNotice } from '../../common/RemovalNotice';
import { ScreenLayout } from '../../common/ScreenLayout';
import { AppLinks } from './components/AppLinks';
import { AppSummaryCard } from './components/AppSummaryCard';
import { GrantSection } from './components/GrantSection';

const SKELETON_HEIGHTS = [176, 264];

export default function AppAccessScreen(): ReactElement {
  const { t } = useTranslation(['watch', 'common']);
  const { packageName } = useRouteParams<'AppAccess'>();
  const { data: access, isFetching, refetch } = useAppAccess(packageName);
  return (
    <ScreenLayout title={t('access.title')}>
      {access === undefined && <LoadingBlocks heights={SKELETON_HEIGHTS} />}
      {access?.status === 'removed' && (
        <MessageCard
          icon="box-open"
          tone="unknown"
          title={t('access.removedTitle')}
          message={t('access.removedMessage')}
        />
      )}
      {access?.status === 'unreadable' && (
        <MessageCard
          icon="question"
          tone="unknown"
          title={t('access.unreadTitle')}
          message={t(`details.${access.reason}`)}
          action={{
            label: t('common:retry'),
            isBusy: isFetching,
            onPress: () => refetch(),
          }}
        />
      )}
      {access?.status === 'found' && (
        <>
          <AppSummaryCard surveyedApp={access.surveyedApp} />
          {access.surveyedApp.flag !== null && <RemovalNotice />}
          <GrantSection surveyedApp={access.surveyedApp} />
          <AppLinks app={access.surveyedApp.app} />
        </>
      )}
    </ScreenLayout>
  );
}
