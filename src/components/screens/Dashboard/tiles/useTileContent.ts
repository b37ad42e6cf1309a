import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useIsScreenActive } from '../../../../hooks/useIsScreenActive';
import { useLiveRefresh } from '../../../../hooks/useLiveRefresh';
import { useLocalization } from '../../../../hooks/useLocalization';
import { useServices } from '../../../../services/ServicesContext';
import { createTileQuery } from './createTileQuery';
import type { TileContent, TileDefinition } from './TileDefinition';

/** Returns `undefined` until the first read finishes. */
export function useTileContent(tile: TileDefinition): TileContent | undefined {
  const { probe } = useServices();
  const localization = useLocalization();
  const options = useMemo(
    () => createTileQuery(tile, probe, localization),
    [tile, probe, localization],
  );
  const { data, isError, refetch } = useQuery({
    ...options,
    enabled: useIsScreenActive(),
  });
  useLiveRefresh(() => refetch({ cancelRefetch: false }), tile.isLive);
  return isError ? { figure: null } : data;
}
