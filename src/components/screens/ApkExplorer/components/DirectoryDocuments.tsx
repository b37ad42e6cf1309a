import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApkListing } from '../../../../hooks/useApkListing';
import { useFormatter } from '../../../../hooks/useFormatter';
import type { ApkListing } from '../../../../probe/apk/ApkListing';
import { LoadingBlocks } from '../../../common/LoadingBlocks';
import { MessageCard } from '../../../common/MessageCard';
import { Notice } from '../../../common/Notice';
import { ITEM_SKELETON_HEIGHTS } from '../../../common/SearchableList/ItemCard';
import { DocumentList } from './DocumentList';

interface DirectoryDocumentsProps {
  listing: ApkListing;
  onRetry(): void;
}

export function DirectoryDocuments({
  listing,
  onRetry,
}: DirectoryDocumentsProps): ReactElement {
  const { t } = useTranslation(['apk', 'common']);
  const { formatNumber } = useFormatter();
  const { status, documents, skippedDirectoryCount, cancelListing } =
    useApkListing(listing);
  const isEmpty = documents.length === 0;
  return (
    <DocumentList documents={documents}>
      {status === 'listing' && (
        <Notice
          icon="magnifying-glass"
          message={t('explorer.listing')}
          action={{ label: t('common:cancel'), onPress: cancelListing }}
        />
      )}
      {status === 'listing' && isEmpty && (
        <LoadingBlocks heights={ITEM_SKELETON_HEIGHTS} />
      )}
      {status === 'cancelled' && <Notice message={t('explorer.cancelled')} />}
      {skippedDirectoryCount > 0 && (
        <Notice
          tone="warn"
          icon="triangle-exclamation"
          message={t('explorer.skipped', {
            count: skippedDirectoryCount,
            total: formatNumber(skippedDirectoryCount),
          })}
        />
      )}
      {status === 'complete' && isEmpty && (
        <MessageCard
          icon="folder-open"
          title={t('explorer.emptyTitle')}
          message={t('explorer.emptyMessage')}
        />
      )}
      {status === 'failed' && (
        <MessageCard
          icon="triangle-exclamation"
          tone="warn"
          title={t('explorer.failedTitle')}
          message={t('explorer.failedMessage')}
          action={{ label: t('common:retry'), onPress: onRetry }}
        />
      )}
    </DocumentList>
  );
}
