import { createContext, useContext } from 'react';
import { Subscription } from 'rxjs';
import { type StoreApi, useStore } from 'zustand';
import type { Services } from '../services/types';

export type StoreFactory<State> = (scope: StoreScope) => StoreApi<State>;

/**
 * Holds one instance of each zustand store, created on first use. Deleting all
 * saved data disposes the scope and replaces it.
 */
export class StoreScope {
  /** A store adds its background work here so that disposal stops it. */
  readonly subscriptions = new Subscription();
  private readonly stores = new Map<unknown, unknown>();

  constructor(readonly services: Services) {}

  getStore<State>(factory: StoreFactory<State>): StoreApi<State> {
    if (!this.stores.has(factory)) this.stores.set(factory, factory(this));
    return this.stores.get(factory) as StoreApi<State>;
  }

  dispose(): void {
    this.subscriptions.unsubscribe();
  }
}

export const StoreScopeContext = createContext<StoreScope | null>(null);

export function useStoreScope(): StoreScope {
  const scope = useContext(StoreScopeContext);
  if (scope === null) {
    throw new Error('useStoreScope requires a StoreScopeContext provider.');
  }
  return scope;
}

export type StoreHook<State> = <Selection>(
  selector: (state: State) => Selection,
) => Selection;

export function createStoreHook<State>(
  factory: StoreFactory<State>,
): StoreHook<State> {
  return function useScopedStore(selector) {
    return useStore(useStoreScope().getStore(factory), selector);
  };
}
