import type { KeyValueStore } from '../../src/services/types';
import type { SimulatedPhone } from '../phones/simulatedPhone';

// Other projects' dev servers can share this origin's localStorage.
const KEY_PREFIX = 'sonda:';

function listKeys(): string[] {
  return Object.keys(localStorage)
    .filter(key => key.startsWith(KEY_PREFIX))
    .map(key => key.slice(KEY_PREFIX.length));
}

function removeKey(key: string): void {
  localStorage.removeItem(KEY_PREFIX + key);
}

export function createBrowserStorage(phone: SimulatedPhone): KeyValueStore {
  return {
    getString: key => localStorage.getItem(KEY_PREFIX + key) ?? undefined,
    set(key, value) {
      if (phone.system.getState().isStorageFull) {
        throw new Error(`Cannot write key "${key}": ENOSPC`);
      }
      localStorage.setItem(KEY_PREFIX + key, value);
    },
    remove: removeKey,
    getAllKeys: listKeys,
    clearAll: () => listKeys().forEach(removeKey),
  };
}
