import type { Battery } from '../../../../domain/hardware/battery';
import type { TileDefinition } from './TileDefinition';

export const batteryTile: TileDefinition<
  Pick<Battery, 'levelPct' | 'status' | 'tempC'>
> = {
  id: 'battery',
  isLive: true,
  readData: probe => probe.getBattery(),
  describeData({ levelPct, status, tempC }, { t, formatter }) {
    const details: string[] = [];
    if (status !== null) details.push(t(`hardware:battery.status.${status}`));
    if (tempC !== null)
      details.push(`${formatter.formatNumber(tempC, 1)}\u00a0°C`);
    return {
      figure: levelPct === null ? null : formatter.formatPercent(levelPct),
      caption: details.length === 0 ? undefined : details.join(' · '),
    };
  },
};
