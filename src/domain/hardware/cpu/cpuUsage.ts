/** Only `idleTime` measures use. The other two estimate it from the clocks. */
export type CpuUsageSource = 'idleTime' | 'residency' | 'clock';

export interface CpuUsage {
  usagePct: number;
  source: CpuUsageSource;
  isEstimate: boolean;
}
