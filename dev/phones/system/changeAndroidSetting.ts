import type { SimulatedPhone } from '../simulatedPhone';

const SETTINGS_VISIT_DURATION_MS = 50;

/**
 * Runs `applyChange` as a visit to Android's settings: Sonda moves to the
 * background and returns. Android sends no event for most settings.
 */
export function changeAndroidSetting(
  phone: SimulatedPhone,
  applyChange: () => void,
): void {
  const wasForeground = phone.system.getState().isForeground;
  phone.system.setState({ isForeground: false });
  applyChange();
  if (!wasForeground) return;
  setTimeout(
    () => phone.system.setState({ isForeground: true }),
    SETTINGS_VISIT_DURATION_MS,
  );
}
