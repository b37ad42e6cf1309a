import type { Observable } from 'rxjs';
import {
  type Bluetooth,
  deriveBluetooth,
} from '../../domain/bluetooth/bluetooth';
import type { ScanRestriction } from '../../domain/bluetooth/scanRestriction';
import type { TagScan } from '../../domain/bluetooth/tagScan';
import { type Cellular, deriveCellular } from '../../domain/radios/cellular';
import { deriveSim, type Sim } from '../../domain/radios/sim';
import { deriveWifi, type Wifi } from '../../domain/radios/wifi';
import type { FactReader } from '../factReader';
import type { ProbeContext } from '../ProbeContext';
import {
  type BluetoothFacts,
  bluetoothFactsSchema,
} from '../schemas/radios/bluetooth';
import {
  type TelephonyFacts,
  telephonyFactsSchema,
} from '../schemas/radios/telephony';
import { TagScanner, type TagScanOptions } from './tagScanner';
import { readWifiFacts } from './wifiFacts';

export interface RadiosProbe {
  getCellular(): Promise<Cellular>;
  getSim(): Promise<Sim>;
  getWifi(): Promise<Wifi>;
  getBluetooth(): Promise<Bluetooth>;
  /** Resolves to `null` if nothing is known to prevent `scanTags`. */
  getTagScanRestriction(): Promise<ScanRestriction | null>;
  /** Emits the scan's cumulative state. Unsubscribing stops the scan. */
  scanTags(options: TagScanOptions): Observable<TagScan>;
}

function readTelephonyFacts(reader: FactReader): Promise<TelephonyFacts> {
  return reader.readFields({
    method: 'readTelephony',
    schema: telephonyFactsSchema,
  });
}

function readBluetoothFacts(reader: FactReader): Promise<BluetoothFacts> {
  return reader.readFields({
    method: 'readBluetooth',
    schema: bluetoothFactsSchema,
  });
}

export function createRadiosProbe({ reader }: ProbeContext): RadiosProbe {
  const tagScanner = new TagScanner(reader);
  return {
    getCellular: () => readTelephonyFacts(reader).then(deriveCellular),
    getSim: () => readTelephonyFacts(reader).then(deriveSim),
    getWifi: () => readWifiFacts(reader).then(deriveWifi),
    getBluetooth: () => readBluetoothFacts(reader).then(deriveBluetooth),
    getTagScanRestriction: () => tagScanner.readRestriction(),
    scanTags: options => tagScanner.scanTags(options),
  };
}
