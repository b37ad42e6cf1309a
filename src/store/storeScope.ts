import { createContext, useContext } from 'react';
import { Subscription } from 'rxjs';
import { type StoreApi, useStore } from 'zustand';
import type { KeyValueStore, Services } from '../services/types';

type StoreFactory<State> = (scope: StoreScope) => StoreApi<State>;

/** Wraps `storage` so that it cannot be changed once `lifetime` is closed. */
function createScopedStorage(
  storage: KeyValueStore,
  lifetime: Subscription,
): KeyValueStore {
  return {
    getString: key => storage.getString(key),
    getAllKeys: () => storage.getAllKeys(),
    set(key, value) {
      if (lifetime.closed) {
        throw new Error(`Cannot write key "${key}": the scope is disposed.`);
      }
      storage.set(key, value);
    },
    remove(key) {
      if (!lifetime.closed) storage.remove(key);
    },
    clearAll() {
      if (!lifetime.closed) storage.clearAll();
    },
  };
}

/**
 * Holds one instance of each zustand store, created on first use. Deleting all
 * saved data disposes the scope and replaces it.
 */
export class StoreScope {
  /** A store adds its background work here so that disposal stops it. */
  readonly subscriptions = new Subscription();
  /** Work that ends after disposal cannot change `services.storage`. */
  readonly services: Services;
  private readonly stores = new Map<unknown, unknown>();

  constructor(services: Services) {
    const storage = createScopedStorage(services.storage, this.subscriptions);
    this.services = { ...services, storage };
  }

  getStore<State>(factory: StoreFactory<State>): StoreApi<State> {
    if (!this.stores.has(factory)) this.stores.set(factory, factory(this));
    return this.stores.get(factory) as StoreApi<State>;
  }

  dispose(): void {
    this.subscriptions.unsubscribe();
  }
}

export const StoreScopeContext = createContext<StoreScope | null>(null);

function useStoreScope(): StoreScope {
  const scope = useContext(StoreScopeContext);
  if (scope === null) {
    throw new Error('useStoreScope requires a StoreScopeContext provider.');
  }
  return scope;
}

type StoreHook<State> = <Selection>(
  selector: (state: State) => Selection,
) => Selection;

export function createStoreHook<State>(
  factory: StoreFactory<State>,
): StoreHook<State> {
  return function useScopedStore(selector) {
    return useStore(useStoreScope().getStore(factory), selector);
  };
}
