import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { sizes, spacing } from '../../../theme';
import { CapsuleButton } from '../CapsuleButton';
import { useOverlay } from '../OverlayHost';
import { Typography } from '../Typography';
import { WrapRow } from '../WrapRow';
import { DoubleTapGuard } from './DoubleTapGuard';

interface ConfirmDialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  isDestructive?: boolean;
  /** While `true`, only the Cancel button closes the dialog. */
  hasUnsavedInput?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** A Paper dialog that is visible while mounted. */
export function ConfirmDialog({
  title,
  message,
  children,
  confirmLabel,
  isDestructive = false,
  hasUnsavedInput = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  useOverlay(true);
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={styles.container}
        >
          <Dialog
            visible
            dismissable={!hasUnsavedInput}
            onDismiss={onCancel}
            style={styles.dialog}
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <Typography role="heading" variant="heading">
                {title}
              </Typography>
              {message !== undefined && (
                <Typography color="secondaryText">{message}</Typography>
              )}
              {children}
            </ScrollView>
            <WrapRow style={styles.actions}>
              <CapsuleButton
                variant="text"
                label={t('cancel')}
                onPress={onCancel}
              />
              <CapsuleButton
                variant={isDestructive ? 'destructive' : 'filled'}
                label={confirmLabel}
                onPress={onConfirm}
                style={styles.confirm}
              />
            </WrapRow>
          </Dialog>
          <DoubleTapGuard />
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: sizes.dialogMaxWidth,
    maxHeight: '90%',
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.xxl },
  confirm: { minWidth: 2 * sizes.touchTarget },
  actions: { justifyContent: 'flex-end', padding: spacing.lg },
});
