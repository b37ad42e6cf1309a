import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isFinding } from '../../../domain/audit/securityCheck';
import type {
  Finding,
  FindingId,
} from '../../../domain/watch/findings/finding';
import { isAppFinding } from '../../../domain/watch/findings/findingSummary';
import { formatFindingDetail } from '../../../i18n/watchText';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { StatusBadge } from '../StatusBadge';
import { FindingDetails } from './FindingDetails';

export const ICON_BY_FINDING: Record<FindingId, IconName> = {
  watchers: 'eye',
  stalkerware: 'user-secret',
  screenLock: 'fingerprint',
  securityPatch: 'calendar-check',
  userCertificates: 'certificate',
  proxy: 'route',
  vpn: 'network-wired',
  attestation: 'microchip',
};

export function FindingRow({ finding }: { finding: Finding }): ReactElement {
  const { t } = useTranslation('watch');
  // Flagged apps already have their own cards.
  const [isExpanded, setIsExpanded] = useState(
    isFinding(finding.status) && !isAppFinding(finding),
  );
  return (
    <View testID={`finding-${finding.id}`}>
      <ListRow
        icon={ICON_BY_FINDING[finding.id]}
        title={t(`findings.${finding.id}.title`)}
        description={formatFindingDetail(t, finding)}
        trailing={<StatusBadge status={finding.status} />}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <FindingDetails finding={finding} />}
    </View>
  );
}
