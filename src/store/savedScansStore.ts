import { createStore, type StoreApi } from 'zustand';
import type { ScanResult } from '../domain/network/scanResult';
import type { KeyValueStore } from '../services/types';
import { SCAN_FORMAT } from './networkFormats';
import { listRecordKeys, readRecord, writeRecord } from './records';
import { createStoreHook, type StoreScope } from './storeScope';

export const MAX_SCAN_COUNT = 20;

const KEY_PREFIX = 'scan/';

interface ScanListing {
  /** Newest first. */
  scans: ScanResult[];
  /** The ids whose record is corrupt or of another format version. */
  unreadableIds: string[];
}

/** A `boolean` result is whether the write succeeded. */
interface SavedScansState extends ScanListing {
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

function compareScansNewestFirst(left: ScanResult, right: ScanResult): number {
  return Date.parse(right.startedAt) - Date.parse(left.startedAt);
}

function listScans(storage: KeyValueStore): ScanListing {
  const scans: ScanResult[] = [];
  const unreadableIds: string[] = [];
  for (const key of listRecordKeys(storage, KEY_PREFIX)) {
    // The key's id takes precedence, because a scan is deleted by its id.
    const id = key.slice(KEY_PREFIX.length);
    const scan = readRecord(storage, key, SCAN_FORMAT);
    if (scan === null) unreadableIds.push(id);
    else scans.push({ ...scan, id });
  }
  return { scans: scans.sort(compareScansNewestFirst), unreadableIds };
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
      setState({ scans: scans.sort(compareScansNewestFirst) });
      return true;
    }

    function deleteScan(scanId: string): void {
      storage.remove(`${KEY_PREFIX}${scanId}`);
      setState({
        scans: listOtherScans(scanId),
        unreadableIds: getState().unreadableIds.filter(id => id !== scanId),
      });
    }

    function addScan(scan: ScanResult): boolean {
      const droppedScans = listScansToDrop(getState().scans);
      if (!writeScan(scan)) return false;
      for (const { id } of droppedScans) deleteScan(id);
      return true;
    }

    return { ...listScans(storage), addScan, writeScan, deleteScan };
  });
}

export const useSavedScansStore = createStoreHook(createSavedScansStore);
