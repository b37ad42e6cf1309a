import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApkFile } from '../../../hooks/useApkFile';
import {
  useRouteParams,
  useStackNavigation,
} from '../../../routes/navigationHooks';
import { LoadingBlocks } from '../../common/LoadingBlocks';
import { Notice } from '../../common/Notice';
import { ScreenLayout } from '../../common/ScreenLayout';
import { ApkContent } from './components/ApkContent';
import { FailureCard } from './components/FailureCard';

const SKELETON_HEIGHTS = [80, 140, 200, 280];

export default function ApkDetailScreen(): ReactElement {
  const { t } = useTranslation(['apk', 'common']);
  const navigation = useStackNavigation();
  const { uri, name } = useRouteParams<'ApkDetail'>();
  const { result, isUnpacking, retryRead } = useApkFile(uri);
  return (
    <ScreenLayout title={t('detail.title')}>
      {result === null && isUnpacking && (
        <Notice
          icon="box-open"
          title={t('detail.unpackingTitle')}
          message={t('detail.unpackingMessage')}
          action={{ label: t('common:cancel'), onPress: navigation.goBack }}
        />
      )}
      {result === null && <LoadingBlocks heights={SKELETON_HEIGHTS} />}
      {result?.status === 'read' && (
        <ApkContent uri={uri} fileName={name} file={result.content} />
      )}
      {result !== null && result.status !== 'read' && (
        <FailureCard failure={result} fileName={name} onRetry={retryRead} />
      )}
    </ScreenLayout>
  );
}
