import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApkSigning } from '../../../../domain/apk/signing/apkSigning';
import { matchFingerprint } from '../../../../domain/apk/signing/fingerprints';
import { Badge } from '../../../common/Badge';
import { Card } from '../../../common/Card';
import { LabeledInput } from '../../../common/LabeledInput';
import { Typography } from '../../../common/Typography';
import { WrapRow } from '../../../common/WrapRow';

const BADGE_BY_RESULT = {
  signer: { tone: 'pass', icon: 'check' },
  claimedSigner: { tone: 'unknown', icon: 'check' },
  earlierKey: { tone: 'warn', icon: 'clock-rotate-left' },
  none: { tone: 'fail', icon: 'circle-xmark' },
} as const;

interface FingerprintComparisonProps {
  signing: ApkSigning;
  isVerified: boolean;
}

export function FingerprintComparison({
  signing,
  isVerified,
}: FingerprintComparisonProps): ReactElement {
  const { t } = useTranslation('apk');
  const [pastedText, setPastedText] = useState('');
  const match = matchFingerprint(pastedText, signing);
  const result = match === 'signer' && !isVerified ? 'claimedSigner' : match;
  const message = t(`signature.match.${result}`);
  return (
    <Card>
      <LabeledInput
        isCode
        label={t('signature.compare')}
        value={pastedText}
        errorMessage={result === 'invalid' ? message : undefined}
        onChangeText={setPastedText}
      />
      {result !== 'invalid' && (
        <WrapRow aria-live="polite">
          {result === 'empty' ? (
            <Typography variant="caption" color="secondaryText">
              {message}
            </Typography>
          ) : (
            <Badge label={message} {...BADGE_BY_RESULT[result]} />
          )}
        </WrapRow>
      )}
    </Card>
  );
}
