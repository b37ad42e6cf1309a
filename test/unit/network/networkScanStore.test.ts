import { BehaviorSubject, Subject } from 'rxjs';
import type { NetworkHost } from '../../../src/domain/network/networkHost';
import type { ScanEvent } from '../../../src/domain/network/scanEvent';
import { createNetworkScanStore } from '../../../src/store/networkScanStore';
import { createSavedScansStore } from '../../../src/store/savedScansStore';
import { StoreScope } from '../../../src/store/storeScope';
import { createFakeDeviceProbe } from '../../support/FakeDeviceProbe';
import { createMemoryStore } from '../../support/memoryStore';
import {
  createHost,
  createSavedScanEntries,
  HOME_TARGET,
} from '../../support/networkScans';
import { createTestServices } from '../../support/testServices';

function createFixture(storage = createMemoryStore()) {
  const event$ = new Subject<ScanEvent>();
  const isForeground$ = new BehaviorSubject(true);
  const scanNetwork = jest.fn(() => event$);
  const probe = createFakeDeviceProbe({ scanNetwork });
  const scope = new StoreScope(
    createTestServices({ probe, storage, isForeground$ }),
  );
  const { getState } = scope.getStore(createNetworkScanStore);

  function startScan(hosts: NetworkHost[] = [createHost(1)]) {
    getState().startScan(HOME_TARGET);
    event$.next({ type: 'scanHost', hosts });
  }

  function completeScan(hosts?: NetworkHost[]) {
    startScan(hosts);
    event$.next({ type: 'scanEnd', reason: 'completed' });
  }

  /** Reads the storage through a new store, as a restarted app does. */
  function readSavedScans() {
    return createSavedScansStore(scope).getState().scans;
  }

  return {
    event$,
    isForeground$,
    scanNetwork,
    scope,
    storage,
    getState,
    startScan,
    completeScan,
    readSavedScans,
  };
}

function failWrites(storage) {
  return jest.spyOn(storage, 'set').mockImplementation(() => {
    throw new Error('ENOSPC');
  });
}

describe('a running scan', () => {
  test('lists hosts in address order', () => {
    const { startScan, event$, getState } = createFixture();
    startScan([createHost(100)]);
    event$.next({ type: 'scanHost', hosts: [createHost(20), createHost(3)] });
    expect(getState().scan.hosts).toEqual([
      createHost(3),
      createHost(20),
      createHost(100),
    ]);
  });

  test('replaces a host when its name arrives', () => {
    const { startScan, event$, getState } = createFixture();
    const namedHost = createHost(1, { name: 'Hub' });
    startScan();
    event$.next({ type: 'scanHost', hosts: [namedHost] });
    expect(getState().scan.hosts).toEqual([namedHost]);
  });

  test('is not started twice', () => {
    const { startScan, scanNetwork } = createFixture();
    startScan();
    startScan();
    expect(scanNetwork).toHaveBeenCalledTimes(1);
  });

  test('unsubscribes from the probe on cancel', () => {
    const { startScan, getState, event$ } = createFixture();
    startScan();
    getState().cancelScan();
    expect(event$.observed).toBe(false);
  });

  test('is saved as partial on cancel', () => {
    const { startScan, getState, readSavedScans } = createFixture();
    startScan();
    getState().cancelScan();
    expect(readSavedScans()).toMatchObject([
      { endReason: 'cancelled', hosts: [createHost(1)] },
    ]);
  });

  test('is saved as partial when the app leaves the foreground', () => {
    const { startScan, isForeground$, readSavedScans } = createFixture();
    startScan();
    isForeground$.next(false);
    expect(readSavedScans()).toMatchObject([{ endReason: 'backgrounded' }]);
  });

  test('stops without saving when the scope is disposed', () => {
    const { startScan, scope, event$, readSavedScans } = createFixture();
    startScan();
    scope.dispose();
    expect(event$.observed).toBe(false);
    expect(readSavedScans()).toEqual([]);
  });

  test('discards its hosts when Android denies network access', () => {
    const { startScan, event$, getState, readSavedScans } = createFixture();
    startScan();
    event$.next({ type: 'scanEnd', reason: 'accessDenied' });
    expect(getState().scan.hosts).toEqual([]);
    expect(readSavedScans()).toEqual([]);
  });
});

describe('a completed scan', () => {
  test('is compared with the last complete scan', () => {
    const { completeScan, getState } = createFixture();
    completeScan([createHost(1), createHost(2)]);
    completeScan([createHost(1), createHost(3)]);
    expect(getState().scan.comparison).toMatchObject({
      isSsidConfirmed: true,
      newAddresses: ['192.168.1.3'],
      goneHosts: [createHost(2)],
    });
  });

  test('stores the SSID only as a hash', () => {
    const { completeScan, storage } = createFixture();
    completeScan();
    const storedText = storage
      .getAllKeys()
      .map(key => key + storage.getString(key))
      .join();
    expect(storedText).toMatch(/"ssidHash":"[0-9a-f]{64}"/);
    expect(storedText).not.toContain(HOME_TARGET.ssid);
  });

  test('has another SSID hash in another installation', () => {
    const [first, second] = [createFixture(), createFixture()];
    first.completeScan();
    second.completeScan();
    expect(first.getState().scan.ssidHash).not.toBe(
      second.getState().scan.ssidHash,
    );
  });

  test('can be saved again after a failed write', () => {
    const { completeScan, storage, getState, readSavedScans } = createFixture();
    const writeSpy = failWrites(storage);
    completeScan();
    expect(getState().saveStatus).toBe('failed');
    writeSpy.mockRestore();
    getState().requestSave();
    expect(readSavedScans()).toHaveLength(1);
  });

  test('is not lost to a corrupt sibling record', () => {
    const storage = createMemoryStore({
      ...createSavedScanEntries(2),
      'scan/day-2': '{',
    });
    expect(createFixture(storage).readSavedScans()).toMatchObject([
      { id: 'day-1' },
    ]);
  });
});

describe('with 20 saved scans', () => {
  let fixture: ReturnType<typeof createFixture>;
  const readSavedIds = () => fixture.readSavedScans().map(scan => scan.id);

  beforeEach(() => {
    fixture = createFixture(createMemoryStore(createSavedScanEntries(20)));
    fixture.completeScan();
  });

  test('saving waits for confirmation', () => {
    expect(fixture.getState().saveStatus).toBe('confirming');
    expect(readSavedIds()).not.toContain(fixture.getState().scan.id);
  });

  test('confirming twice drops only the oldest scan', () => {
    fixture.getState().confirmSave();
    fixture.getState().confirmSave();
    expect(readSavedIds()).toHaveLength(20);
    expect(readSavedIds()).not.toContain('day-1');
  });

  test('a failed write drops nothing', () => {
    failWrites(fixture.storage);
    fixture.getState().confirmSave();
    expect(readSavedIds()).toContain('day-1');
  });

  test('a scan that was not saved is still the next baseline', () => {
    fixture.getState().declineSave();
    fixture.completeScan([createHost(1), createHost(7)]);
    expect(fixture.getState().scan.comparison.newAddresses).toEqual([
      '192.168.1.7',
    ]);
  });
});
