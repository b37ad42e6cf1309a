export type ApkSource = object;
