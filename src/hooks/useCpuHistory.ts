import { useEffect, useState } from 'react';
import {
  appendCpuSample,
  type CpuSample,
} from '../domain/dashboard/cpuHistory';
import type { CpuUsage } from '../domain/hardware/cpu/cpuUsage';
import { useServices } from '../services/ServicesContext';
import { useSetting } from '../store/settingsStore';
import { observeTicks } from './observeTicks';
import { useIsScreenActive } from './useIsScreenActive';

export interface CpuHistory {
  latestUsage: CpuUsage | null;
  /** Empty until the first read finishes. */
  samples: CpuSample[];
}

/** Samples CPU use at the refresh interval while the screen is active. */
export function useCpuHistory(): CpuHistory {
  const { probe } = useServices();
  const isScreenActive = useIsScreenActive();
  const intervalMs = useSetting('refreshSec') * 1000;
  const [history, setHistory] = useState<CpuHistory>({
    latestUsage: null,
    samples: [],
  });

  useEffect(() => {
    if (!isScreenActive) return;
    const usage$ = observeTicks(() => probe.getCpuUsage(), intervalMs, 0);
    const subscription = usage$.subscribe(latestUsage => {
      const sample = {
        timeMs: Date.now(),
        usagePct: latestUsage?.usagePct ?? null,
      };
      setHistory(({ samples }) => ({
        latestUsage,
        samples: appendCpuSample(samples, sample, intervalMs),
      }));
    });
    return () => subscription.unsubscribe();
  }, [probe, isScreenActive, intervalMs]);

  return history;
}
