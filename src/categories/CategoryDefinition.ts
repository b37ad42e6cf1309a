import type { FlatNamespace, ParseKeys, TFunction } from 'i18next';
import type { IconName } from '../components/common/Icon';
import type { SettingsPage } from '../domain/system/settingsPages';
import type { Formatter } from '../i18n/formatter';
import type { DeviceProbe } from '../probe/DeviceProbe';
import type { KeyValueStore, RuntimePermission } from '../services/types';
import type { CategoryRow } from './rows';

export type CategoryId =
  | 'cpu'
  | 'gpu'
  | 'ram'
  | 'os'
  | 'storage'
  | 'sensors'
  | 'battery'
  | 'display'
  | 'cellular'
  | 'wifi'
  | 'bluetooth'
  | 'sim';

export type AllNamespaces = ['common', ...FlatNamespace[]];

export interface Localization {
  /** Takes `namespace:key`. Keys of `common` need no prefix. */
  t: TFunction<AllNamespaces>;
  formatter: Formatter;
}

export interface CategoryHero {
  label: string;
  /** `null` is shown as "Not available". */
  headline: string | null;
  caption?: string;
  badges?: readonly string[];
  /** From 0 to 1. Adds a ring gauge. */
  fraction?: number;
}

export type CategoryNotice =
  | { kind: 'info'; message: string; title?: string; icon?: IconName }
  | {
      kind: 'permission';
      message: string;
      permissions: readonly RuntimePermission[];
    }
  | { kind: 'settings'; message: string; title?: string; page: SettingsPage };

export interface CategorySection {
  /** Appears in every shared report, so it must hold no sensitive value. */
  title: string;
  /** Adds the dot that marks live values. */
  isLive?: boolean;
  /** A section without rows is omitted. */
  rows: readonly CategoryRow[];
}

/**
 * Only `sections` are searched and shared. `summary` and `hero` therefore repeat
 * figures that are also rows, and cannot leak a sensitive value into a report.
 */
export interface CategoryContent {
  /** One line for the category list. `null` is shown as "Not available". */
  summary: string | null;
  hero?: CategoryHero;
  notices?: readonly CategoryNotice[];
  sections: readonly CategorySection[];
}

export interface CategoryDefinition<Data = unknown> {
  id: CategoryId;
  icon: IconName;
  titleKey: ParseKeys<AllNamespaces>;
  /** Whether the detail screen reads again on every refresh tick. */
  isLive: boolean;
  readData(probe: DeviceProbe, storage: KeyValueStore): Promise<Data>;
  /** Replaces `readData` on a tick, to skip the facts that do not change. */
  refreshData?(probe: DeviceProbe, previousData: Data): Promise<Data>;
  /** Must be pure: it runs again when the language changes. */
  describeData(data: Data, localization: Localization): CategoryContent;
}
