import type { AppCounts } from '../../../../domain/apps/appList';
import { formatAppCounts } from '../../../../i18n/formatAppCounts';
import type { TileDefinition } from './TileDefinition';

export const appsTile: TileDefinition<AppCounts | null> = {
  id: 'apps',
  isLive: false,
  isWide: true,
  readData: probe => probe.getAppCounts(),
  describeData(counts, localization) {
    if (counts === null) return { figure: null };
    return {
      figure: localization.formatter.formatNumber(counts.totalCount),
      caption: formatAppCounts(counts, localization),
    };
  },
};
