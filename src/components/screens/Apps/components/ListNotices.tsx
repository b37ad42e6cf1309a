import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ListGap } from '../../../../domain/apps/appList';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useSystemActions } from '../../../../hooks/useSystemActions';
import { useUsageAccess } from '../../../../hooks/useUsageAccess';
import { spacing } from '../../../../theme';
import { Notice } from '../../../common/Notice';
import { VendorPermissionNotice } from './VendorPermissionNotice';

interface ListNoticesProps {
  gaps: readonly ListGap[];
  unreadCount: number;
  isSortedBySize: boolean;
}

function GapNotice({ gaps }: Pick<ListNoticesProps, 'gaps'>): ReactElement {
  const { t } = useTranslation('apps');
  if (gaps.includes('vendorPermissionDenied')) {
    return <VendorPermissionNotice />;
  }
  return gaps.includes('unverified') ? (
    <Notice message={t('notice.unverified')} />
  ) : (
    <Notice
      icon="triangle-exclamation"
      tone="warn"
      message={t('notice.shortList')}
    />
  );
}

/** Lists what the rows below omit. */
export function ListNotices({
  gaps,
  unreadCount,
  isSortedBySize,
}: ListNoticesProps): ReactElement | null {
  const { t } = useTranslation('apps');
  const { formatNumber } = useFormatter();
  const { openSettings } = useSystemActions();
  const showsSizeNotice = useUsageAccess() === false && isSortedBySize;
  if (gaps.length === 0 && unreadCount === 0 && !showsSizeNotice) return null;

  return (
    <View style={styles.notices}>
      {gaps.length > 0 && <GapNotice gaps={gaps} />}
      {unreadCount > 0 && (
        <Notice
          message={t('notice.unreadApps', {
            count: unreadCount,
            formattedCount: formatNumber(unreadCount),
          })}
        />
      )}
      {showsSizeNotice && (
        <Notice
          message={t('notice.apkSizes')}
          action={{
            label: t('notice.allowUsageAccess'),
            onPress: () => openSettings('usageAccess'),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingBottom: spacing.sm },
});
