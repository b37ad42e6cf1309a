import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type ApkComponent,
  COMPONENT_KINDS,
  type ComponentKind,
} from '../../../../domain/apk/manifest/components';
import { useFormatter } from '../../../../hooks/useFormatter';
import type { IconName } from '../../../common/Icon';
import { Section } from '../../../common/Section';
import { ComponentRow } from './ComponentRow';
import { ExpandableList } from '../../../common/ExpandableList';

const ICON_BY_KIND: Record<ComponentKind, IconName> = {
  activity: 'mobile-screen',
  service: 'gears',
  receiver: 'tower-broadcast',
  provider: 'database',
};

export function ComponentsSection({
  components,
}: {
  components: ApkComponent[];
}): ReactElement {
  const { t } = useTranslation(['apk', 'common']);
  const { formatNumber } = useFormatter();

  function renderKind(kind: ComponentKind): ReactElement {
    const items = components
      .filter(component => component.kind === kind)
      .sort(
        (left, right) =>
          Number(right.isExported !== false) -
          Number(left.isExported !== false),
      );
    const exportedCount = items.filter(({ isExported }) => isExported).length;
    const exportedText = t('components.exportedCount', {
      exported: formatNumber(exportedCount),
      total: formatNumber(items.length),
    });
    return (
      <ExpandableList
        key={kind}
        title={t(`components.${kind}`)}
        description={items.length === 0 ? t('common:none') : exportedText}
        icon={ICON_BY_KIND[kind]}
        items={items}
        renderItem={component => <ComponentRow component={component} />}
        testID={`apk-components-${kind}`}
      />
    );
  }

  return (
    <Section label={t('components.title')}>
      {COMPONENT_KINDS.map(renderKind)}
    </Section>
  );
}
