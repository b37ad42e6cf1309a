import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CheckStatus } from '../../../../domain/audit/securityCheck';
import { StatusBadge } from '../../../common/StatusBadge';
import { Typography } from '../../../common/Typography';
import { WrapRow } from '../../../common/WrapRow';

const MIN_TEXT_WIDTH = 128;

interface VerdictRowProps {
  label: string;
  detail: string;
  status: CheckStatus;
}

export function VerdictRow({
  label,
  detail,
  status,
}: VerdictRowProps): ReactElement {
  return (
    <WrapRow accessible>
      <View style={styles.text}>
        <Typography variant="caption" color="secondaryText">
          {label}
        </Typography>
        <Typography>{detail}</Typography>
      </View>
      <StatusBadge status={status} />
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH, maxWidth: '100%' },
});
