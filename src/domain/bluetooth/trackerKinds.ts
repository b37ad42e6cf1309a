/** `accessory`: tags and other products, such as headphones, send this frame. */
export const TRACKER_GROUPS = ['tag', 'accessory', 'otherDevice'] as const;

export type TrackerGroup = (typeof TRACKER_GROUPS)[number];

export const GROUP_BY_KIND = {
  airTag: 'tag',
  smartTag: 'tag',
  tile: 'tag',
  chipolo: 'tag',
  pebblebee: 'tag',
  findMyAccessory: 'accessory',
  findHubAccessory: 'accessory',
  dultAccessory: 'accessory',
  airPods: 'otherDevice',
  appleDevice: 'otherDevice',
  samsungDevice: 'otherDevice',
} as const satisfies Record<string, TrackerGroup>;

export type TrackerKind = keyof typeof GROUP_BY_KIND;

/** A device that advertises itself to a crowd-sourced location network. */
export interface Tracker {
  kind: TrackerKind;
  /** Whether it is away from its owner. `null` if its frame omits the state. */
  isSeparated: boolean | null;
}
