export type BatteryStatus = 'charging' | 'discharging' | 'notCharging' | 'full';

export interface Battery {
  levelPct: number | null;
  status: BatteryStatus | null;
  tempC: number | null;
}
