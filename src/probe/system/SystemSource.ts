import type { FactJson } from '../sourceTypes';

export interface SystemSource {
  /** Implemented with react-native-device-info, not in Kotlin. */
  readDeviceBasics(): FactJson;
  /** The output of `getprop`, as text. */
  readSystemProperties(): FactJson;
  /** Starts the first `SettingsIntent` that Android accepts; reports its index. */
  startSettingsActivity(intentsJson: string): FactJson;
}
