export type HardwareSource = object;
