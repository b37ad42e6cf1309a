import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { DeleteAllDataContext } from '../hooks/useDeleteAllData';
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

  const deleteAllData = useCallback(async () => {
    await services.clearCachedFiles();
    // Background work stops first so that it cannot write after the deletion.
    storeScope.dispose();
    services.storage.clearAll();
    setDataState(createDataState(services, generation + 1));
  }, [services, storeScope, generation]);

  return (
    <ServicesContext key={generation} value={services}>
      <StoreScopeContext value={storeScope}>
        <DeleteAllDataContext value={deleteAllData}>
          <QueryClientProvider client={queryClient}>
            {children}
          </QueryClientProvider>
        </DeleteAllDataContext>
      </StoreScopeContext>
    </ServicesContext>
  );
}
