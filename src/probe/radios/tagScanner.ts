import {
  catchError,
  concat,
  concatMap,
  defer,
  EMPTY,
  expand,
  finalize,
  ignoreElements,
  type Observable,
  of,
  Subject,
  takeUntil,
  timer,
} from 'rxjs';
import { z } from 'zod';
import { mergeDetections } from '../../domain/bluetooth/detections';
import {
  findScanRestriction,
  type ScanRestriction,
} from '../../domain/bluetooth/scanRestriction';
import {
  appendScanStart,
  getScanDelayMs,
} from '../../domain/bluetooth/scanThrottle';
import { PENDING_TAG_SCAN, type TagScan } from '../../domain/bluetooth/tagScan';
import { isKnown } from '../../domain/facts';
import type { FactReader } from '../factReader';
import {
  bleScanAccessSchema,
  bleScanResultsSchema,
} from '../schemas/radios/bleScan';

export interface TagScanOptions {
  durationMs: number;
  /** Ignores every other device. */
  address?: string;
}

const POLL_INTERVAL_MS = 500;
const commandResultSchema = z.literal(true);

/** Runs one BLE scan at a time, within Android's limit on scan starts. */
export class TagScanner {
  private startTimes: number[] = [];
  private readonly newScan$ = new Subject<void>();

  constructor(private readonly reader: FactReader) {}

  async readRestriction(): Promise<ScanRestriction | null> {
    const access = await this.reader.readFields({
      method: 'readBleScanAccess',
      schema: bleScanAccessSchema,
    });
    return findScanRestriction(access);
  }

  scanTags(options: TagScanOptions): Observable<TagScan> {
    return defer(() => {
      // The previous scan's stop call must precede this scan's start call.
      this.newScan$.next();
      return concat(this.waitForThrottle(), this.runScan(options)).pipe(
        takeUntil(this.newScan$),
      );
    });
  }

  private waitForThrottle(): Observable<TagScan> {
    const delayMs = getScanDelayMs(this.startTimes, Date.now());
    if (delayMs === 0) return EMPTY;
    return concat(
      of<TagScan>({ ...PENDING_TAG_SCAN, status: 'throttled' }),
      timer(delayMs).pipe(ignoreElements()),
    );
  }

  private runScan(options: TagScanOptions): Observable<TagScan> {
    return defer(() => this.startScan()).pipe(
      expand(scan =>
        scan.status === 'scanning'
          ? timer(POLL_INTERVAL_MS).pipe(
              concatMap(() => this.pollScan(scan, options)),
            )
          : EMPTY,
      ),
      catchError(() => of<TagScan>({ ...PENDING_TAG_SCAN, status: 'failed' })),
      finalize(() => {
        this.reader.runCommand({
          method: 'stopBleScan',
          schema: commandResultSchema,
        });
      }),
    );
  }

  private async startScan(): Promise<TagScan> {
    this.startTimes = appendScanStart(this.startTimes, Date.now());
    const result = await this.reader.runCommand({
      method: 'startBleScan',
      schema: commandResultSchema,
    });
    return {
      ...PENDING_TAG_SCAN,
      status: isKnown(result) ? 'scanning' : 'failed',
    };
  }

  private async pollScan(
    scan: TagScan,
    { durationMs, address }: TagScanOptions,
  ): Promise<TagScan> {
    // Quick Settings can disable Bluetooth or location without pausing the app.
    const [restriction, results] = await Promise.all([
      this.readRestriction(),
      this.reader.runCommand({
        method: 'drainBleScanResults',
        schema: bleScanResultsSchema,
      }),
    ]);
    if (restriction !== null) return { ...scan, status: 'stopped' };
    if (!isKnown(results)) return { ...scan, status: 'failed' };

    const elapsedMs = scan.elapsedMs + POLL_INTERVAL_MS;
    const readableResults = results.value.filter(result => result.recordBase64);
    const matchingResults = results.value.filter(
      result => address === undefined || result.address === address,
    );
    return {
      status: elapsedMs < durationMs ? 'scanning' : 'completed',
      elapsedMs,
      advertisementCount: scan.advertisementCount + readableResults.length,
      detections: mergeDetections(scan.detections, matchingResults, elapsedMs),
    };
  }
}
