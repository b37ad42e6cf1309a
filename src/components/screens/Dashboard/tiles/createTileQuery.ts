import type { QueryObserverOptions } from '@tanstack/react-query';
import type { Localization } from '../../../../categories/CategoryDefinition';
import type { DeviceProbe } from '../../../../probe/DeviceProbe';
import type { TileContent, TileDefinition } from './TileDefinition';

/** Each tile has its own query, so a read that hangs delays no other tile. */
export function createTileQuery(
  tile: TileDefinition,
  probe: DeviceProbe,
  localization: Localization,
): QueryObserverOptions<unknown, Error, TileContent> {
  return {
    queryKey: ['dashboardTile', tile.id],
    queryFn: () => tile.readData(probe),
    select: data => tile.describeData(data, localization),
    notifyOnChangeProps: ['data', 'isError'],
  };
}
