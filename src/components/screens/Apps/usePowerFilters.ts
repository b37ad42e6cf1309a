import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createPowerMatcher } from '../../../domain/watch/powerMatcher';
import { POWERS } from '../../../domain/watch/powers';
import { useProbeQuery } from '../../../hooks/useProbeQuery';
import type { AppFilter } from './appsModel';

/** One filter for each power of "Who can watch". */
export function usePowerFilters(): AppFilter[] {
  const { t } = useTranslation('watch');
  const { data: grantFacts } = useProbeQuery({
    queryKey: ['grantFacts'],
    readData: probe => probe.getGrantFacts(),
  });
  return useMemo(() => {
    const matchPower = grantFacts && createPowerMatcher(grantFacts);
    return POWERS.map(power => ({
      id: power,
      label: t(`powers.${power}.title`),
      matchApp: app => (matchPower ? matchPower(app, power) : null),
    }));
  }, [grantFacts, t]);
}
