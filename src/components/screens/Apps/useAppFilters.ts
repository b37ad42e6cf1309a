import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { APP_TRAIT_NAMES, APP_TRAITS } from '../../../domain/apps/appTraits';
import { isSideloaded } from '../../../domain/apps/installSource';
import { isKnown } from '../../../domain/facts';
import type { AppFilter } from './appsModel';
import { usePowerFilters } from './usePowerFilters';

/** The filter chips after All, User and System, in display order. */
export function useAppFilters(): AppFilter[] {
  const { t } = useTranslation('apps');
  const powerFilters = usePowerFilters();
  return useMemo(
    (): AppFilter[] => [
      ...APP_TRAIT_NAMES.map(trait => ({
        id: trait,
        label: t(`badge.${trait}`),
        matchApp: APP_TRAITS[trait],
      })),
      {
        id: 'sideloaded',
        label: t('installer.file'),
        matchApp: ({ installSource }) =>
          isKnown(installSource) ? isSideloaded(installSource.value) : null,
      },
      ...powerFilters,
    ],
    [powerFilters, t],
  );
}
