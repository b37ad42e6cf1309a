import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChainEvidence } from '../../../../domain/attestation/judgeAttestation';
import { ListCard } from '../../../common/ListCard';
import { Section } from '../../../common/Section';
import { ValueRow } from '../../../common/ValueRow';

export function EvidenceSection({
  evidence: { securityLevel, linkResults, hasGoogleRoot, isChallengeCorrect },
}: {
  evidence: ChainEvidence;
}): ReactElement {
  const { t } = useTranslation('attestation');
  return (
    <Section label={t('evidence.title')}>
      <ListCard>
        <ValueRow
          label={t('evidence.signer')}
          value={t(`securityLevel.${securityLevel}`)}
        />
        <ValueRow
          label={t('evidence.links')}
          value={t('evidence.linkCount', {
            validCount: linkResults.filter(isValid => isValid).length,
            totalCount: linkResults.length,
          })}
        />
        <ValueRow
          label={t('evidence.root')}
          value={t(
            hasGoogleRoot ? 'evidence.googleRoot' : 'evidence.foreignRoot',
          )}
        />
        <ValueRow
          label={t('evidence.challenge')}
          value={t(
            isChallengeCorrect
              ? 'evidence.challengeCorrect'
              : 'evidence.challengeWrong',
          )}
        />
      </ListCard>
    </Section>
  );
}
