export type NetworkSource = object;
