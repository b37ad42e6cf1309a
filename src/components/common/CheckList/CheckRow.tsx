import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  isFinding,
  type SecurityCheck,
} from '../../../domain/audit/securityCheck';
import { formatCheckDetail } from '../../../i18n/auditText';
import { ListRow } from '../ListRow';
import { StatusBadge } from '../StatusBadge';
import { CheckDetails } from './CheckDetails';
import { ICON_BY_CHECK } from './checkListModel';

export function CheckRow({ check }: { check: SecurityCheck }): ReactElement {
  const { t } = useTranslation('audit');
  const [isExpanded, setIsExpanded] = useState(isFinding(check.status));
  return (
    <View testID={`check-${check.id}`}>
      <ListRow
        icon={ICON_BY_CHECK[check.id]}
        title={t(`checks.${check.id}.title`)}
        description={formatCheckDetail(t, check)}
        trailing={<StatusBadge status={check.status} />}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <CheckDetails check={check} />}
    </View>
  );
}
