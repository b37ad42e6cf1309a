export interface Sensor {
  /** The position in Android's sensor list, which is the only unique key. */
  index: number;
  isWakeUp: boolean | null;
}
