import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Evidence } from '../../../domain/audit/securityCheck';
import { spacing } from '../../../theme';
import { CapsuleButton, type CapsuleButtonProps } from '../CapsuleButton';
import { Typography } from '../Typography';
import { WrapRow } from '../WrapRow';
import { EvidenceList } from './EvidenceList';

interface VerdictDetailsProps {
  explanation: string;
  advice: string;
  action: CapsuleButtonProps | null;
  evidence: readonly Evidence[];
  /** The apps or values that the verdict names. */
  children: ReactNode;
}

/** The expanded part of the row of a check or a finding. */
export function VerdictDetails({
  explanation,
  advice,
  action,
  evidence,
  children,
}: VerdictDetailsProps): ReactElement {
  const { t } = useTranslation('audit');
  const [isEvidenceVisible, setIsEvidenceVisible] = useState(false);
  return (
    <View style={styles.details}>
      {children}
      <Typography variant="caption" color="secondaryText">
        {explanation}
      </Typography>
      <View>
        <Typography variant="captionStrong">{t('whatToDo')}</Typography>
        <Typography variant="caption">{advice}</Typography>
      </View>
      <WrapRow style={styles.actions}>
        {action !== null && <CapsuleButton variant="text" {...action} />}
        <CapsuleButton
          variant="text"
          label={t(isEvidenceVisible ? 'hideEvidence' : 'showEvidence')}
          onPress={() => setIsEvidenceVisible(!isEvidenceVisible)}
        />
      </WrapRow>
      {isEvidenceVisible && <EvidenceList evidence={evidence} />}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, paddingBottom: spacing.md },
  // Cancels the text buttons' padding, which aligns their labels with the text.
  actions: { margin: -spacing.sm, rowGap: 0 },
});
