import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sanitizeText } from '../../../../domain/text/sanitizeText';
import { useApkSummary } from '../../../../hooks/useApkSummary';
import { useFormatter } from '../../../../hooks/useFormatter';
import type { ApkDocument } from '../../../../probe/apk/ApkListing';
import { useStackNavigation } from '../../../../routes/navigationHooks';
import { IconTile } from '../../../common/IconTile';
import { ItemCard } from '../../../common/SearchableList/ItemCard';
import { SummaryText } from './SummaryText';

export const DocumentRow = memo(function DocumentRow({
  document,
}: {
  document: ApkDocument;
}): ReactElement {
  const { t } = useTranslation('apk');
  const { formatBytes } = useFormatter();
  const navigation = useStackNavigation();
  const summary = useApkSummary(document);
  const { uri, name, sizeBytes, parentNames = [] } = document;
  const hasFailed = summary !== undefined && summary.status !== 'read';
  const locationText = [
    sizeBytes !== null && formatBytes(sizeBytes),
    sanitizeText(parentNames.join('/')),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <ItemCard
      icon={
        <IconTile
          name={hasFailed ? 'file-circle-exclamation' : 'cube'}
          tone={hasFailed ? 'warn' : undefined}
        />
      }
      title={name ? sanitizeText(name) : t('unnamedFile')}
      description={locationText}
      testID="apk-row"
      onPress={() => navigation.navigate('ApkDetail', { uri, name })}
    >
      <SummaryText summary={summary} />
    </ItemCard>
  );
});
