import { useTranslation } from 'react-i18next';
import { useSnackbar } from './useSnackbar';
import { useSystemActions } from './useSystemActions';

interface CopyGestures {
  onPress(): void;
  onLongPress(): void;
}

/** Press handlers for a row: a long press copies `value`, and a tap offers to. */
export function useCopyGestures(label: string, value: string): CopyGestures {
  const { t } = useTranslation();
  const { copyValue } = useSystemActions();
  const showSnackbar = useSnackbar();
  const copyRow = () => copyValue(label, value);
  return {
    onLongPress: copyRow,
    onPress: () =>
      showSnackbar({
        text: t('copyPrompt', { label }),
        action: { label: t('copy'), onPress: copyRow },
      }),
  };
}
