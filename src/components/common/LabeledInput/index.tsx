import { type ReactElement, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { radii, spacing, useTheme } from '../../../theme';
import { Typography } from '../Typography';

interface LabeledInputProps {
  label: string;
  value: string;
  errorMessage?: string;
  autoFocus?: boolean;
  /** Turns off capitalization and autocorrection: for hashes and addresses. */
  isCode?: boolean;
  onChangeText(text: string): void;
  onSubmitEditing?(): void;
}

export function LabeledInput({
  label,
  value,
  onChangeText,
  errorMessage,
  isCode = false,
  ...inputProps
}: LabeledInputProps): ReactElement {
  const { colors } = useTheme();
  // Paper's Portal delivers `value` one commit late, which would move the cursor.
  const [text, setText] = useState(value);
  useLayoutEffect(() => setText(value), [value]);

  return (
    <View style={styles.field}>
      <Typography variant="captionStrong" color="secondaryText" aria-hidden>
        {label}
      </Typography>
      <TextInput
        mode="outlined"
        aria-label={label}
        value={text}
        onChangeText={typedText => {
          setText(typedText);
          onChangeText(typedText);
        }}
        error={errorMessage !== undefined}
        autoCapitalize={isCode ? 'none' : 'sentences'}
        autoCorrect={!isCode}
        outlineStyle={styles.outline}
        style={{ backgroundColor: colors.card }}
        {...inputProps}
      />
      {errorMessage !== undefined && (
        <Typography
          role="alert"
          accessibilityLiveRegion="polite"
          variant="caption"
          color="fail"
        >
          {errorMessage}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  outline: { borderRadius: radii.medium },
});
