import { useRef } from 'react';

export const DOUBLE_TAP_WINDOW_MS = 300;

/** Wraps `onPress` so that the second tap of a double tap is ignored. */
export function useThrottledPress(onPress: () => void): () => void {
  const lastPressTime = useRef(-Infinity);
  return () => {
    const pressTime = Date.now();
    // Math.abs keeps the button usable after the system clock is set back.
    if (Math.abs(pressTime - lastPressTime.current) < DOUBLE_TAP_WINDOW_MS)
      return;
    lastPressTime.current = pressTime;
    onPress();
  };
}
