import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIndicators } from '../../../hooks/useIndicators';
import { useStackNavigation } from '../../../routes/navigationHooks';
import { ListRow } from '../ListRow';

/** Opens the Known stalkerware screen, and shows whether there is a list. */
export function StalkerwareListRow(): ReactElement {
  const { t } = useTranslation(['watch', 'common']);
  const { formatDate } = useFormatter();
  const navigation = useStackNavigation();
  const indicators = useIndicators().data;

  function formatDescription(): string {
    if (indicators === undefined) return t('common:loading');
    const list = indicators.index.stalkerwareList;
    return list === null
      ? t('list.notAdded')
      : t('list.addedSummary', { date: formatDate(list.addedAt) });
  }

  return (
    <ListRow
      icon="user-secret"
      title={t('findings.stalkerware.title')}
      description={formatDescription()}
      testID="open-stalkerware"
      onPress={() => navigation.navigate('KnownStalkerware')}
    />
  );
}
