import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { sanitizeText } from '../../../domain/text/sanitizeText';
import { spacing, useTheme } from '../../../theme';
import { MessageCard } from '../MessageCard';
import { Typography } from '../Typography';

interface CrashMessageProps {
  errorText: string;
  onRetry(): void;
}

export function CrashMessage({
  errorText,
  onRetry,
}: CrashMessageProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
      testID="crash-message"
    >
      <MessageCard
        icon="bug"
        tone="fail"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('retry'), onPress: onRetry }}
      >
        <Typography variant="code" color="secondaryText">
          {sanitizeText(errorText)}
        </Typography>
      </MessageCard>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
