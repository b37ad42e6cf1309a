import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sanitizeText } from '../../../domain/text/sanitizeText';
import { useAppLookup } from '../../../hooks/useAppLookup';
import {
  useRouteParams,
  useStackNavigation,
} from '../../../routes/navigationHooks';
import { LoadingBlocks } from '../../common/LoadingBlocks';
import { MessageCard } from '../../common/MessageCard';
import { ScreenLayout } from '../../common/ScreenLayout';
import { AppContent } from './components/AppContent';

const SKELETON_HEIGHTS = [136, 48, 176, 240];

export default function AppDetailScreen(): ReactElement {
  const { t } = useTranslation(['apps', 'common']);
  const navigation = useStackNavigation();
  const { packageName } = useRouteParams<'AppDetail'>();
  const { data: lookup, isFetching, refetch } = useAppLookup(packageName);

  return (
    <ScreenLayout title={t('detail.title')}>
      {lookup === undefined && <LoadingBlocks heights={SKELETON_HEIGHTS} />}
      {lookup?.status === 'found' && <AppContent foundApp={lookup} />}
      {lookup?.status === 'removed' && (
        <MessageCard
          icon="box-open"
          tone="unknown"
          title={t('detail.removed.title')}
          message={t('detail.removed.message', {
            packageName: sanitizeText(packageName),
          })}
          action={{
            label: t('detail.removed.action'),
            onPress: navigation.goBack,
          }}
        />
      )}
      {lookup?.status === 'unreadable' && (
        <MessageCard
          icon="triangle-exclamation"
          tone="warn"
          title={t('failure.appTitle')}
          message={t(`failure.${lookup.reason}`)}
          action={{
            label: t('common:retry'),
            isBusy: isFetching,
            onPress: refetch,
          }}
        />
      )}
    </ScreenLayout>
  );
}
