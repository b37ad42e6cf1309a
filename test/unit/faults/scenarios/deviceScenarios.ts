import { lastValueFrom, take } from 'rxjs';
import { CATEGORIES } from '../../../../src/categories';
import type { CategoryDefinition } from '../../../../src/categories/CategoryDefinition';
import { formatRowLine } from '../../../../src/categories/report';
import { describeHeader } from '../../../../src/components/screens/Dashboard/dashboardModel';
import { TILE_BY_CARD_ID } from '../../../../src/components/screens/Dashboard/tiles';
import type { TileDefinition } from '../../../../src/components/screens/Dashboard/tiles/TileDefinition';
import { createChartModel } from '../../../../src/components/screens/SensorDetail/sensorDetailModel';
import { createDetectionRow } from '../../../../src/components/screens/TagsNearby/detectionRow';
import { summarizeScan } from '../../../../src/components/screens/TagsNearby/tagsNearbyModel';
import type { Scenario } from '../support/runScenario';
import { localization } from '../support/strictI18n';

const REFRESH_INTERVAL_MS = 1000;

function createCategoryScenario(category: CategoryDefinition): Scenario {
  return async ({ probe, storage }) => {
    let data = await category.readData(probe, storage);
    if (category.refreshData !== undefined) {
      jest.advanceTimersByTime(REFRESH_INTERVAL_MS);
      data = await category.refreshData(probe, data);
    }
    const content = category.describeData(data, localization);
    const lines = content.sections
      .flatMap(section => section.rows)
      .map(row => formatRowLine(row, localization));
    return { content: [content, lines] };
  };
}

function createTileScenario(tile: TileDefinition): Scenario {
  return async ({ probe }) => ({
    content: tile.describeData(await tile.readData(probe), localization),
  });
}

export const DEVICE_SCENARIOS: Record<string, Scenario> = {
  ...Object.fromEntries([
    ...CATEGORIES.map(category => [
      `${category.id}Category`,
      createCategoryScenario(category),
    ]),
    ...Object.values(TILE_BY_CARD_ID).map(tile => [
      `${tile.id}Tile`,
      createTileScenario(tile),
    ]),
  ]),

  dashboardHeader: async ({ probe }) => ({
    content: describeHeader(await probe.getOsSummary(), localization),
  }),

  settingsShortcut: async ({ probe }) => ({
    content: await probe.openSettings('usageAccess'),
  }),

  sensorDetail: async ({ probe }) => {
    const sensor = (await probe.getSensors())?.[0];
    if (sensor === undefined) return { content: null };
    const trace = await lastValueFrom(
      probe.observeSensor(sensor).pipe(take(2)),
    );
    return { content: trace && createChartModel(sensor, trace) };
  },

  tagsNearby: async ({ probe }) => {
    const restriction = await probe.getTagScanRestriction();
    if (restriction !== null) return { content: restriction };
    const scan = await lastValueFrom(probe.scanTags({ durationMs: 3000 }));
    return {
      content: scan.detections.map(detection =>
        createDetectionRow(detection, localization),
      ),
      passes: summarizeScan(scan).headline === 'none' ? ['noTags'] : [],
    };
  },
};
