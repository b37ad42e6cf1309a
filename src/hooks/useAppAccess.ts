import type { UseQueryResult } from '@tanstack/react-query';
import { PLATFORM_PACKAGE } from '../domain/apps/signers';
import type { MissingReason } from '../domain/facts';
import { surveyApps, type SurveyedApp } from '../domain/watch/appSurvey';
import type { DeviceProbe } from '../probe/DeviceProbe';
import { useServices } from '../services/ServicesContext';
import type { KeyValueStore } from '../services/types';
import { loadIndicators } from '../store/indicatorRecords';
import { useProbeQuery } from './useProbeQuery';

type AppAccess =
  | { status: 'found'; surveyedApp: SurveyedApp }
  | { status: 'removed' }
  | { status: 'unreadable'; reason: MissingReason };

async function readAppAccess(
  probe: DeviceProbe,
  storage: KeyValueStore,
  packageName: string,
): Promise<AppAccess> {
  const [lookup, platformLookup, grantFacts, indicators] = await Promise.all([
    probe.getApp(packageName),
    probe.getApp(PLATFORM_PACKAGE),
    probe.getGrantFacts(),
    loadIndicators({ probe, storage }),
  ]);
  if (lookup.status !== 'found') return lookup;
  const apps =
    platformLookup.status === 'found'
      ? [lookup.app, platformLookup.app]
      : [lookup.app];
  const [surveyedApp] = surveyApps(apps, grantFacts, indicators.index);
  return { status: 'found', surveyedApp: surveyedApp! };
}

/** Reads one app's grants each time the screen becomes active. */
export function useAppAccess(packageName: string): UseQueryResult<AppAccess> {
  const { storage } = useServices();
  return useProbeQuery({
    queryKey: ['appAccess', packageName],
    readData: probe => readAppAccess(probe, storage, packageName),
    gcTime: 0,
  });
}
