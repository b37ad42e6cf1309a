import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import {
  SnackbarContext,
  type SnackbarMessage,
} from '../../../hooks/useSnackbar';
import { radii, sizes, textStyles } from '../../../theme';
import { OverlayHost } from '../OverlayHost';

interface SnackbarState extends SnackbarMessage {
  sequenceNumber: number;
  isVisible: boolean;
}

export function SnackbarHost({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [state, setState] = useState<SnackbarState>({
    text: '',
    sequenceNumber: 0,
    isVisible: false,
  });
  const showSnackbar = useCallback((message: SnackbarMessage) => {
    setState(previous => ({
      ...message,
      sequenceNumber: previous.sequenceNumber + 1,
      isVisible: true,
    }));
  }, []);
  // Paper dismisses after an action runs; a message shown by that action stays.
  const dismissSnackbar = () =>
    setState(current =>
      current === state ? { ...current, isVisible: false } : current,
    );

  return (
    <SnackbarContext value={showSnackbar}>
      {/* Dialogs mount in this host: inside the context, below the snackbar. */}
      <OverlayHost>{children}</OverlayHost>
      {state.sequenceNumber > 0 && (
        <Snackbar
          key={state.sequenceNumber}
          visible={state.isVisible}
          action={
            state.action && { ...state.action, labelStyle: textStyles.button }
          }
          duration={
            state.action ? Snackbar.DURATION_LONG : Snackbar.DURATION_SHORT
          }
          onDismiss={dismissSnackbar}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}
        >
          {state.text}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  wrapper: {
    bottom: sizes.tabBarHeight,
    alignSelf: 'center',
    maxWidth: sizes.contentMaxWidth,
  },
  snackbar: { borderRadius: radii.medium },
});
