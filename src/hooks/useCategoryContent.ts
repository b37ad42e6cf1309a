import {
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { CATEGORIES } from '../categories';
import type {
  CategoryContent,
  CategoryDefinition,
  Localization,
} from '../categories/CategoryDefinition';
import { useServices } from '../services/ServicesContext';
import type { Services } from '../services/types';
import { useIsScreenActive } from './useIsScreenActive';
import { useLiveRefresh } from './useLiveRefresh';
import { useLocalization } from './useLocalization';

function createCategoryQuery(
  category: CategoryDefinition,
  { probe, storage }: Services,
  localization: Localization,
): UseQueryOptions<unknown, Error, CategoryContent> {
  return {
    queryKey: ['category', category.id],
    queryFn: () => category.readData(probe, storage),
    select: data => category.describeData(data, localization),
  };
}

/** Reads `category` when the screen becomes active, and on each tick if it is live. */
export function useCategoryContent(
  category: CategoryDefinition,
): UseQueryResult<CategoryContent> {
  const services = useServices();
  const localization = useLocalization();
  const options = useMemo(
    () => createCategoryQuery(category, services, localization),
    [category, services, localization],
  );
  const query = useQuery({ ...options, enabled: useIsScreenActive() });
  const queryClient = useQueryClient();

  useLiveRefresh(async () => {
    const previousData = queryClient.getQueryData(options.queryKey);
    if (category.refreshData === undefined || previousData === undefined) {
      await query.refetch({ cancelRefetch: false });
      return;
    }
    const data = await category.refreshData(services.probe, previousData);
    // A full read that finished in the meantime must not be overwritten.
    if (queryClient.getQueryData(options.queryKey) === previousData) {
      queryClient.setQueryData(options.queryKey, data);
    }
  }, category.isLive);
  return query;
}

/** Reads each of `CATEGORIES`, in that order, when the screen becomes active. */
export function useAllCategoryContents(): UseQueryResult<CategoryContent>[] {
  const services = useServices();
  const localization = useLocalization();
  const queries = useMemo(
    () =>
      CATEGORIES.map(category =>
        createCategoryQuery(category, services, localization),
      ),
    [services, localization],
  );
  // Unlike `enabled`, this also keeps a detail screen's ticks from rendering the list.
  return useQueries({ queries, subscribed: useIsScreenActive() });
}
