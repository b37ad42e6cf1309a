import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  countIndicators,
  getListType,
  type IndicatorList,
} from '../../../../domain/watch/indicators/indicatorList';
import { useFormatter } from '../../../../hooks/useFormatter';
import { ListCard } from '../../../common/ListCard';
import { Section } from '../../../common/Section';
import { ValueRow } from '../../../common/ValueRow';
import { RemoveListButton } from './RemoveListButton';

export function ListSection({ list }: { list: IndicatorList }): ReactElement {
  const { t } = useTranslation('watch');
  const { formatDate, formatNumber } = useFormatter();
  const { entryCount, packageCount, certificateCount } = countIndicators(
    list.entries,
  );
  const listType = getListType(list);
  return (
    <Section label={t(`list.types.${listType}`)} testID={`list-${listType}`}>
      <ListCard>
        <ValueRow label={t('list.entries')} value={formatNumber(entryCount)} />
        <ValueRow
          label={t('list.packages')}
          value={formatNumber(packageCount)}
        />
        <ValueRow
          label={t('list.certificates')}
          value={formatNumber(certificateCount)}
        />
        {list.skippedValueCount > 0 && (
          <ValueRow
            label={t('list.skipped')}
            value={formatNumber(list.skippedValueCount)}
            note={t('list.skippedNote')}
          />
        )}
        <ValueRow
          label={t('list.added')}
          value={formatDate(list.addedAt)}
          note={t(`list.origins.${list.origin}`)}
        />
        {list.origin === 'imported' && <RemoveListButton listType={listType} />}
      </ListCard>
    </Section>
  );
}
