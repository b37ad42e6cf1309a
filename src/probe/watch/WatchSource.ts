import type { FactJson } from '../sourceTypes';

export interface WatchSource {
  /** Reports `EnabledServices`. */
  readEnabledServices(): FactJson;
  /** Reports `ProtectionSettings`. */
  readProtectionSettings(): FactJson;
  /** Reports `IndicatorAsset`, which is absent in a build without the list. */
  readIndicatorAsset(): FactJson;
}
