import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SecurityCheck } from '../../../../domain/audit/securityCheck';
import { formatCheckDetail } from '../../../../i18n/auditText';
import { StatusBadge } from '../../../common/StatusBadge';
import { Typography } from '../../../common/Typography';
import { WrapRow } from '../../../common/WrapRow';

const MIN_TEXT_WIDTH = 128;

interface VerdictRowProps {
  label: string;
  check: SecurityCheck;
}

export function VerdictRow({ label, check }: VerdictRowProps): ReactElement {
  const { t } = useTranslation('audit');
  return (
    <WrapRow accessible>
      <View style={styles.text}>
        <Typography variant="caption" color="secondaryText">
          {label}
        </Typography>
        <Typography>{formatCheckDetail(t, check)}</Typography>
      </View>
      <StatusBadge status={check.status} />
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH },
});
