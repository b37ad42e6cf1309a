import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';
import { sizes, textStyles, useTheme } from '../../../theme';
import { GlyphButton } from '../GlyphButton';
import { Icon } from '../Icon';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({
  placeholder,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Searchbar
      value={value}
      onChangeText={onChangeText}
      placeholder={placeholder}
      placeholderTextColor={colors.secondaryText}
      aria-label={placeholder}
      searchAccessibilityLabel={placeholder}
      clearAccessibilityLabel={t('clearSearch')}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      icon={() => <Icon name="magnifying-glass" />}
      clearIcon={() => null}
      // Paper's own clear button stays focusable while it is invisible.
      right={() =>
        value !== '' && (
          <GlyphButton
            icon="xmark"
            label={t('clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
      style={[
        styles.field,
        { backgroundColor: colors.card, borderColor: colors.border },
      ]}
      inputStyle={[styles.input, { color: colors.text }]}
    />
  );
}

const styles = StyleSheet.create({
  field: { borderWidth: 1 },
  input: { ...textStyles.body, minHeight: sizes.touchTarget },
});
