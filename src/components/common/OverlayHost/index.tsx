import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useLayoutEffect,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const SetOverlayCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

/** Draws dialogs and menus above `children`, and hides `children` from TalkBack meanwhile. */
export function OverlayHost({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);

  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        {/* Android ignores `aria-modal`. A collapsable view would reparent the screens on each change. */}
        <View
          collapsable={false}
          importantForAccessibility={
            overlayCount > 0 ? 'no-hide-descendants' : 'auto'
          }
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
    </SetOverlayCountContext>
  );
}

/** Registers a dialog or menu with `OverlayHost`, and closes the keyboard that would cover it. */
export function useOverlay(isOpen: boolean): void {
  const setOverlayCount = useContext(SetOverlayCountContext);
  if (setOverlayCount === null) {
    throw new Error('useOverlay requires an OverlayHost ancestor.');
  }

  // A layout effect runs before the portal mounts an input with `autoFocus`.
  useLayoutEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, [isOpen, setOverlayCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
