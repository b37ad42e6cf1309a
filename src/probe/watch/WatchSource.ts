export type WatchSource = object;
