import type { Localization } from '../../../../categories/CategoryDefinition';
import type { DeviceProbe } from '../../../../probe/DeviceProbe';
import type { DashboardCardId } from '../../../../store/settingsStore';

/** Holds only what is drawn, so that an invisible change causes no redraw. */
export interface TileContent {
  /** `null` is shown as "Not available". */
  figure: string | null;
  caption?: string;
  /** A whole number from 0 to 100. Adds a ring gauge. */
  usedPercent?: number;
}

export interface TileDefinition<Data = unknown> {
  id: DashboardCardId;
  /** Whether `readData` is called on every refresh tick. */
  isLive: boolean;
  /** Takes a whole row, with the caption beside the figure. */
  isWide?: boolean;
  readData(probe: DeviceProbe): Promise<Data>;
  describeData(data: Data, localization: Localization): TileContent;
}
