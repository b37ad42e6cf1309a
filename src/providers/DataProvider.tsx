import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useState,
} from 'react';
import {
  DeleteAllDataContext,
  RetryCacheDeletionContext,
} from '../hooks/useDeleteAllData';
import { ServicesContext } from '../services/ServicesContext';
import type { Services } from '../services/types';
import { connectCrashReporter } from '../store/crashReporting';
import { StoreScope, StoreScopeContext } from '../store/storeScope';

interface DataState {
  /** Incremented when all data is deleted, which remounts the whole tree. */
  generation: number;
  storeScope: StoreScope;
  queryClient: QueryClient;
}

function createDataState(services: Services, generation: number): DataState {
  const queryClient = new QueryClient({
    defaultOptions: {
      // A retry would queue behind the native call that is still running.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
  const storeScope = new StoreScope(services);
  connectCrashReporter(storeScope);
  return { generation, storeScope, queryClient };
}

interface DataProviderProps {
  services: Services;
  children: ReactNode;
}

/** Provides the services, the zustand stores and the query cache. */
export function DataProvider({
  services,
  children,
}: DataProviderProps): ReactElement {
  const [{ generation, storeScope, queryClient }, setDataState] = useState(() =>
    createDataState(services, 0),
  );

  useEffect(
    () => () => {
      storeScope.dispose();
      queryClient.clear();
    },
    [storeScope, queryClient],
  );

  const [hasCacheDeletionFailed, setHasCacheDeletionFailed] = useState(false);
  const deleteCache = useCallback(() => {
    setHasCacheDeletionFailed(false);
    services.clearCachedFiles().catch(() => setHasCacheDeletionFailed(true));
  }, [services]);

  // The cache comes last, so that a failure there cannot keep the saved data.
  const deleteAllData = useCallback(async () => {
    services.storage.clearAll();
    storeScope.dispose();
    setDataState(createDataState(services, generation + 1));
    deleteCache();
  }, [services, storeScope, generation, deleteCache]);

  return (
    <ServicesContext key={generation} value={storeScope.services}>
      <StoreScopeContext value={storeScope}>
        <DeleteAllDataContext value={deleteAllData}>
          <RetryCacheDeletionContext
            value={hasCacheDeletionFailed ? deleteCache : null}
          >
            <QueryClientProvider client={queryClient}>
              {children}
            </QueryClientProvider>
          </RetryCacheDeletionContext>
        </DeleteAllDataContext>
      </StoreScopeContext>
    </ServicesContext>
  );
}
