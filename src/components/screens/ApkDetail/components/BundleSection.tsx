import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Bundle } from '../../../../domain/apk/bundle';
import { sanitizeText } from '../../../../domain/text/sanitizeText';
import { useFormatter } from '../../../../hooks/useFormatter';
import { ListCard } from '../../../common/ListCard';
import { Section } from '../../../common/Section';
import { ValueRow } from '../../../common/ValueRow';
import { ExpandableList } from '../../../common/ExpandableList';

export function BundleSection({ bundle }: { bundle: Bundle }): ReactElement {
  const { t } = useTranslation('apk');
  const { formatBytes, formatNumber } = useFormatter();
  const count = bundle.splits.length;
  return (
    <Section label={t('bundle.title')} testID="apk-bundle">
      <ListCard>
        <ValueRow
          label={t('bundle.base')}
          value={sanitizeText(bundle.baseName)}
        />
      </ListCard>
      <ExpandableList
        isInitiallyExpanded
        title={t('bundle.splitCount', { count, total: formatNumber(count) })}
        icon="boxes-stacked"
        items={bundle.splits}
        renderItem={({ name, sizeBytes }) => (
          <ValueRow label={sanitizeText(name)} value={formatBytes(sizeBytes)} />
        )}
      />
    </Section>
  );
}
