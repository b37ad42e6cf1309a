import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, spacing, type Tone, useTheme } from '../../../../theme';
import { Badge } from '../../../common/Badge';
import type { IconName } from '../../../common/Icon';
import { Typography } from '../../../common/Typography';
import { WrapRow } from '../../../common/WrapRow';
import type { Agreement, ClaimComparison } from '../attestationModel';

const MIN_CLAIM_WIDTH = 112;

// `same` is grey, because both sides can agree that the bootloader is unlocked.
const BADGE_BY_AGREEMENT: Record<Agreement, { tone: Tone; icon: IconName }> = {
  same: { tone: 'unknown', icon: 'equals' },
  different: { tone: 'fail', icon: 'not-equal' },
  notCompared: { tone: 'unknown', icon: 'question' },
  unproven: { tone: 'unknown', icon: 'question' },
};

function Claim({
  source,
  text,
}: {
  source: string;
  text: string | null;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <View
      accessible
      style={[
        styles.claim,
        {
          backgroundColor: colors.muted,
          flexBasis: MIN_CLAIM_WIDTH * fontScale,
        },
      ]}
    >
      <Typography variant="caption" color="secondaryText">
        {source}
      </Typography>
      <Typography
        variant="bodyStrong"
        color={text === null ? 'secondaryText' : 'text'}
      >
        {text ?? t('notAvailable')}
      </Typography>
    </View>
  );
}

interface ComparisonRowProps {
  comparison: ClaimComparison;
}

export function ComparisonRow({
  comparison: { name, agreement, attestedText, systemText },
}: ComparisonRowProps): ReactElement {
  const { t } = useTranslation('attestation');
  const attestedSource = agreement === 'unproven' ? 'certificate' : 'hardware';
  return (
    <View style={styles.row} testID={`claim-${name}`}>
      <WrapRow style={styles.header}>
        <Typography variant="bodyStrong" style={styles.title}>
          {t(`claims.${name}`)}
        </Typography>
        <Badge
          label={t(`agreement.${agreement}`)}
          {...BADGE_BY_AGREEMENT[agreement]}
        />
      </WrapRow>
      <WrapRow style={styles.claims}>
        <Claim source={t(`sources.${attestedSource}`)} text={attestedText} />
        <Claim source={t('sources.system')} text={systemText} />
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  header: { justifyContent: 'space-between' },
  title: { maxWidth: '100%' },
  claims: { alignItems: 'stretch' },
  claim: {
    flexGrow: 1,
    flexShrink: 1,
    padding: spacing.md,
    borderRadius: radii.medium,
  },
});
