import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AttestationJudgement } from '../../../../domain/attestation/judgeAttestation';
import { useFormatter } from '../../../../hooks/useFormatter';
import { Badge } from '../../../common/Badge';
import { HeroCard } from '../../../common/HeroCard';
import { ListCard } from '../../../common/ListCard';
import { Section } from '../../../common/Section';
import { ICON_BY_STATUS } from '../../../common/StatusBadge';
import { Typography } from '../../../common/Typography';
import { WrapRow } from '../../../common/WrapRow';
import { listClaimComparisons, STATUS_BY_VERDICT } from '../attestationModel';
import { ComparisonRow } from './ComparisonRow';
import { EvidenceSection } from './EvidenceSection';

export function JudgementView({
  judgement,
}: {
  judgement: AttestationJudgement;
}): ReactElement {
  const { t } = useTranslation(['attestation', 'common']);
  const formatter = useFormatter();
  const { verdict, evidence } = judgement;
  const status = STATUS_BY_VERDICT[verdict];
  return (
    <>
      <HeroCard tone={status} testID="attestation-verdict">
        <WrapRow>
          <Badge
            tone="onHero"
            icon={ICON_BY_STATUS[status]}
            label={t(`common:status.${status}`)}
          />
        </WrapRow>
        <Typography
          role="heading"
          accessibilityLiveRegion="polite"
          variant="heading"
          color="onHero"
        >
          {t(`verdicts.${verdict}.headline`)}
        </Typography>
        <Typography color="onHero">
          {t(`verdicts.${verdict}.explanation`)}
        </Typography>
      </HeroCard>
      <Section label={t('comparisonTitle')}>
        <ListCard>
          {listClaimComparisons(judgement, t, formatter).map(comparison => (
            <ComparisonRow key={comparison.name} comparison={comparison} />
          ))}
        </ListCard>
      </Section>
      <EvidenceSection evidence={evidence} />
    </>
  );
}
