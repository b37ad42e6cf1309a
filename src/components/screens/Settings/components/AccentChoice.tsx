import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUpdateSettings } from '../../../../hooks/useUpdateSettings';
import { useSetting } from '../../../../store/settingsStore';
import { radii, sizes, spacing, useTheme } from '../../../../theme';
import { createToneColors } from '../../../../theme/createTheme';
import { ACCENT_NAMES, HUES } from '../../../../theme/palette';
import { Icon } from '../../../common/Icon';
import { Touchable } from '../../../common/Touchable';
import { ChoiceGroup } from './ChoiceGroup';

export function AccentChoice(): ReactElement {
  const { t } = useTranslation('settings');
  const { mode } = useTheme();
  const selectedAccent = useSetting('accent');
  const updateSettings = useUpdateSettings();
  return (
    <ChoiceGroup label={t('accent')}>
      {ACCENT_NAMES.map(accent => (
        <Touchable
          key={accent}
          role="radio"
          aria-label={t(`accents.${accent}`)}
          aria-checked={accent === selectedAccent}
          style={[styles.centered, styles.target]}
          onPress={() => updateSettings({ accent })}
        >
          <View
            style={[
              styles.centered,
              styles.swatch,
              { backgroundColor: createToneColors(HUES[accent], mode).fill },
            ]}
          >
            {accent === selectedAccent && (
              <Icon name="check" color="onAccent" />
            )}
          </View>
        </Touchable>
      ))}
    </ChoiceGroup>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  // The touch target is wider than the swatch, so it overlaps the gap.
  target: { marginHorizontal: -spacing.xs },
  swatch: {
    width: sizes.chipHeight,
    height: sizes.chipHeight,
    borderRadius: radii.full,
  },
});
