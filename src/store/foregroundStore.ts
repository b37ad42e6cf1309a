import { createStore, type StoreApi } from 'zustand';
import { createStoreHook, type StoreScope } from './storeScope';

interface ForegroundState {
  isForeground: boolean;
}

function createForegroundStore({
  services,
  subscriptions,
}: StoreScope): StoreApi<ForegroundState> {
  const store = createStore<ForegroundState>(() => ({ isForeground: true }));
  subscriptions.add(
    services.isForeground$.subscribe(isForeground =>
      store.setState({ isForeground }),
    ),
  );
  return store;
}

export const useForegroundStore = createStoreHook(createForegroundStore);
