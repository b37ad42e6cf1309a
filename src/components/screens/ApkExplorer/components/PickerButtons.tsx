import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CapsuleButton } from '../../../common/CapsuleButton';
import { WrapRow } from '../../../common/WrapRow';

interface PickerButtonsProps {
  onPickFiles(): void;
  onPickDirectory(): void;
}

export function PickerButtons({
  onPickFiles,
  onPickDirectory,
}: PickerButtonsProps): ReactElement {
  const { t } = useTranslation('apk');
  return (
    <WrapRow>
      <CapsuleButton
        icon="file"
        label={t('explorer.pickFiles')}
        style={styles.button}
        onPress={onPickFiles}
      />
      <CapsuleButton
        variant="outlined"
        icon="folder-open"
        label={t('explorer.pickDirectory')}
        style={styles.button}
        onPress={onPickDirectory}
      />
    </WrapRow>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
