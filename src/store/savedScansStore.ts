import { createStore, type StoreApi } from 'zustand';
import type { ScanResult } from '../domain/network/scanResult';
import { SCAN_FORMAT } from './networkFormats';
import { listRecordKeys, readRecord, writeRecord } from './records';
import { createStoreHook, type StoreScope } from './storeScope';

export const MAX_SCAN_COUNT = 20;

const KEY_PREFIX = 'scan/';

/** A `boolean` result tells whether the write succeeded. */
export interface SavedScansState {
  /** Newest first. */
  scans: ScanResult[];
  /** Drops `listScansToDrop(scans)` once `scan` is written. */
  addScan(scan: ScanResult): boolean;
  /** Writes `scan` and drops nothing, which undoes a deletion. */
  writeScan(scan: ScanResult): boolean;
  deleteScan(scanId: string): void;
}

/** Lists the scans that adding one more would drop. */
export function listScansToDrop(scans: readonly ScanResult[]): ScanResult[] {
  return scans.slice(MAX_SCAN_COUNT - 1);
}

function compareNewestFirst(left: ScanResult, right: ScanResult): number {
  return Date.parse(right.startedAt) - Date.parse(left.startedAt);
}

export function createSavedScansStore({
  services: { storage },
}: StoreScope): StoreApi<SavedScansState> {
  return createStore((setState, getState) => {
    function listOtherScans(scanId: string): ScanResult[] {
      return getState().scans.filter(({ id }) => id !== scanId);
    }

    function writeScan(scan: ScanResult): boolean {
      const key = `${KEY_PREFIX}${scan.id}`;
      if (!writeRecord(storage, key, SCAN_FORMAT, scan)) return false;
      const scans = [scan, ...listOtherScans(scan.id)];
      setState({ scans: scans.sort(compareNewestFirst) });
      return true;
    }

    function deleteScan(scanId: string): void {
      storage.remove(`${KEY_PREFIX}${scanId}`);
      setState({ scans: listOtherScans(scanId) });
    }

    function addScan(scan: ScanResult): boolean {
      const droppedScans = listScansToDrop(getState().scans);
      if (!writeScan(scan)) return false;
      for (const { id } of droppedScans) deleteScan(id);
      return true;
    }

    const scans = listRecordKeys(storage, KEY_PREFIX)
      .flatMap(key => readRecord(storage, key, SCAN_FORMAT) ?? [])
      .sort(compareNewestFirst);
    return { scans, addScan, writeScan, deleteScan };
  });
}

export const useSavedScansStore = createStoreHook(createSavedScansStore);
