import { appsTile } from './appsTile';
import { batteryTile } from './batteryTile';
import { sensorsTile } from './sensorsTile';
import { ramTile, storageTile } from './usageTiles';

export const TILE_BY_CARD_ID = {
  ram: ramTile,
  storage: storageTile,
  battery: batteryTile,
  sensors: sensorsTile,
  apps: appsTile,
};
