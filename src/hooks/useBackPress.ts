import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../services/ServicesContext';

/** While `isEnabled`, Android's Back calls `onBackPress` instead of leaving the screen. */
export function useBackPress(
  onBackPress: () => void,
  isEnabled: boolean,
): void {
  const { backPress$ } = useServices();
  const handleBackPress = useEffectEvent(onBackPress);

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = backPress$.subscribe(() => handleBackPress());
    return () => subscription.unsubscribe();
  }, [backPress$, isEnabled]);
}
