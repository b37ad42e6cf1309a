import type { ReactElement } from 'react';
import type { ApkSigning } from '../../../../domain/apk/signing/apkSigning';
import type { VerificationState } from '../../../../hooks/useApkFile';
import { useLocalization } from '../../../../hooks/useLocalization';
import { ListCard } from '../../../common/ListCard';
import { Notice } from '../../../common/Notice';
import { Section } from '../../../common/Section';
import { ValueRow } from '../../../common/ValueRow';
import { createSignerRows } from '../apkRows';
import { FingerprintComparison } from './FingerprintComparison';
import { VerificationRow } from './VerificationRow';

interface SignatureSectionProps {
  signing: ApkSigning;
  verification: VerificationState;
}

export function SignatureSection({
  signing,
  verification,
}: SignatureSectionProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const isVerified = verification === 'verified';

  if (signing.schemes.length === 0) {
    return (
      <Section label={t('apk:signature.title')}>
        <Notice
          tone="warn"
          icon="triangle-exclamation"
          message={t('apk:signature.unsigned')}
        />
      </Section>
    );
  }
  return (
    <Section label={t('apk:signature.title')}>
      <ListCard testID="apk-signature">
        <VerificationRow verification={verification} />
        {createSignerRows(signing, isVerified, localization).map(
          (row, rowIndex) => (
            <ValueRow key={rowIndex} {...row} />
          ),
        )}
      </ListCard>
      {signing.signers.length === 0 ? (
        <Notice
          tone="warn"
          icon="triangle-exclamation"
          message={t('apk:signature.unreadable')}
        />
      ) : (
        <FingerprintComparison signing={signing} isVerified={isVerified} />
      )}
    </Section>
  );
}
