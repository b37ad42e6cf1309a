import { useIsFocused } from '@react-navigation/native';
import { useForegroundStore } from '../store/foregroundStore';

/** Whether the screen is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useForegroundStore(state => state.isForeground);
  return isFocused && isForeground;
}
