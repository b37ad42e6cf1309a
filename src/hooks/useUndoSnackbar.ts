import { useTranslation } from 'react-i18next';
import { useSnackbar } from './useSnackbar';

/** `undo` returns whether its write succeeded. */
type ShowUndoSnackbar = (text: string, undo: () => boolean) => void;

/** Offers Undo after a deletion, and Retry for as long as the undo fails. */
export function useUndoSnackbar(): ShowUndoSnackbar {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();

  function runUndo(undo: () => boolean): void {
    if (undo()) return;
    showSnackbar({
      text: t('saveFailed'),
      action: { label: t('retry'), onPress: () => runUndo(undo) },
    });
  }

  return (text, undo) =>
    showSnackbar({
      text,
      action: { label: t('undo'), onPress: () => runUndo(undo) },
    });
}
