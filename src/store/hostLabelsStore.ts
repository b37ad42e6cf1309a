import { createStore, type StoreApi } from 'zustand';
import { getHostKey } from '../domain/network/hostIdentity';
import type { HostLabel } from '../domain/network/hostLabels';
import { HOST_LABEL_FORMAT } from './networkFormats';
import { listRecordKeys, readRecord, writeRecord } from './records';
import { createStoreHook, type StoreScope } from './storeScope';

const KEY_PREFIX = 'hostLabel/';

interface HostLabelsState {
  labels: HostLabel[];
  /** Returns whether the write succeeded. */
  saveLabel(label: Omit<HostLabel, 'updatedAt'>): boolean;
}

function getStorageKey(label: HostLabel): string {
  return `${KEY_PREFIX}${label.ssidHash ?? 'unknown'}/${getHostKey(label)}`;
}

export function createHostLabelsStore({
  services: { storage },
}: StoreScope): StoreApi<HostLabelsState> {
  return createStore((setState, getState) => ({
    labels: listRecordKeys(storage, KEY_PREFIX).flatMap(
      key => readRecord(storage, key, HOST_LABEL_FORMAT) ?? [],
    ),
    saveLabel(fields) {
      const label = { ...fields, updatedAt: new Date().toISOString() };
      const key = getStorageKey(label);
      if (!writeRecord(storage, key, HOST_LABEL_FORMAT, label)) return false;
      const otherLabels = getState().labels.filter(
        other => getStorageKey(other) !== key,
      );
      setState({ labels: [...otherLabels, label] });
      return true;
    },
  }));
}

export const useHostLabelsStore = createStoreHook(createHostLabelsStore);
