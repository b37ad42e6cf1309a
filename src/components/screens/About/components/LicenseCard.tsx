import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../../theme';
import { Icon } from '../../../common/Icon';
import { ListCard } from '../../../common/ListCard';
import { ListRow } from '../../../common/ListRow';
import { Typography } from '../../../common/Typography';

export interface LicenseNotice {
  name: string;
  license: string;
  text: string;
}

interface LicenseCardProps {
  notice: LicenseNotice;
  isExpanded: boolean;
  onPress(): void;
}

export function LicenseCard({
  notice,
  isExpanded,
  onPress,
}: LicenseCardProps): ReactElement {
  return (
    <View style={styles.item}>
      <ListCard>
        <ListRow
          title={notice.name}
          description={notice.license}
          isExpanded={isExpanded}
          onPress={onPress}
          trailing={
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={sizes.iconSmall}
            />
          }
        />
        {isExpanded && (
          <Typography
            selectable
            variant="caption"
            color="secondaryText"
            style={styles.text}
          >
            {notice.text}
          </Typography>
        )}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: spacing.sm },
  text: { paddingVertical: spacing.md },
});
