import { Subject, takeUntil } from 'rxjs';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand';
import { compareScans, findBaseline } from '../domain/network/compareScans';
import type { ScanEvent, ScanProgress } from '../domain/network/scanEvent';
import {
  applyScanEvent,
  hasEndedEmpty,
  type ScanResult,
} from '../domain/network/scanResult';
import type { ScanTarget } from '../domain/network/scanTarget';
import { createSavedScansStore, listScansToDrop } from './savedScansStore';
import { hashSsid } from './ssidHash';
import { createStoreHook, type StoreScope } from './storeScope';

/** `confirming`: saving would drop the oldest scan, so the user decides. */
type SaveStatus = 'none' | 'saved' | 'confirming' | 'declined' | 'failed';

interface NetworkScanState {
  /** The running scan, or the last one since the app started. */
  scan: ScanResult | null;
  /** What `scan` covers. It holds the plain SSID, so it is never stored. */
  target: ScanTarget | null;
  progress: ScanProgress | null;
  saveStatus: SaveStatus;
  /** Does nothing while a scan runs. */
  startScan(target: ScanTarget): void;
  cancelScan(): void;
  /** Saves `scan`, or asks for confirmation at the scan limit. */
  requestSave(): void;
  confirmSave(): void;
  declineSave(): void;
}

export function isScanRunning({ scan }: NetworkScanState): boolean {
  return scan !== null && scan.endReason === null;
}

export function createNetworkScanStore(
  scope: StoreScope,
): StoreApi<NetworkScanState> {
  const { probe, storage, isForeground$ } = scope.services;
  const savedScans = scope.getStore(createSavedScansStore);
  const scanEnd$ = new Subject<void>();
  let baseline: ScanResult | null = null;

  const store = createStore<NetworkScanState>(setState => ({
    scan: null,
    target: null,
    progress: null,
    saveStatus: 'none',
    startScan,
    requestSave,
    confirmSave: saveScan,
    cancelScan: () => handleEvent({ type: 'scanEnd', reason: 'cancelled' }),
    declineSave: () => setState({ saveStatus: 'declined' }),
  }));

  function listEarlierScans(): ScanResult[] {
    const { scan, saveStatus } = store.getState();
    const { scans } = savedScans.getState();
    return scan === null || saveStatus === 'saved' ? scans : [scan, ...scans];
  }

  function startScan(target: ScanTarget): void {
    if (isScanRunning(store.getState())) return;
    const scan: ScanResult = {
      id: createUuid(),
      ssidHash: target.ssid === null ? null : hashSsid(storage, target.ssid),
      startedAt: new Date().toISOString(),
      range: target.range,
      gateway: target.gateway,
      hosts: [],
      endReason: null,
      comparison: null,
    };
    baseline = findBaseline(scan, listEarlierScans());
    store.setState({ scan, target, progress: null, saveStatus: 'none' });
    const event$ = probe.scanNetwork(target).pipe(takeUntil(scanEnd$));
    scope.subscriptions.add(event$.subscribe(handleEvent));
  }

  function handleEvent(event: ScanEvent): void {
    const { scan: runningScan } = store.getState();
    if (runningScan === null || runningScan.endReason !== null) return;
    if (event.type === 'scanProgress') {
      store.setState({ progress: event.progress });
      return;
    }
    const scan = applyScanEvent(runningScan, event);
    const comparison = baseline === null ? null : compareScans(scan, baseline);
    store.setState({ scan: { ...scan, comparison } });
    if (event.type !== 'scanEnd') return;
    scanEnd$.next();
    if (!hasEndedEmpty(scan)) requestSave();
  }

  function requestSave(): void {
    if (listScansToDrop(savedScans.getState().scans).length === 0) saveScan();
    else store.setState({ saveStatus: 'confirming' });
  }

  function saveScan(): void {
    const { scan, saveStatus } = store.getState();
    if (scan === null || saveStatus === 'saved') return;
    const isSaved = savedScans.getState().addScan(scan);
    store.setState({ saveStatus: isSaved ? 'saved' : 'failed' });
  }

  scope.subscriptions.add(
    isForeground$.subscribe(isForeground => {
      if (isForeground) return;
      handleEvent({ type: 'scanEnd', reason: 'backgrounded' });
    }),
  );
  // The user may delete a saved scan while a confirmation is pending.
  savedScans.subscribe(({ scans }) => {
    const isConfirming = store.getState().saveStatus === 'confirming';
    if (isConfirming && listScansToDrop(scans).length === 0) saveScan();
  });
  return store;
}

export const useNetworkScanStore = createStoreHook(createNetworkScanStore);
