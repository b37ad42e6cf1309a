import { z } from 'zod';
import {
  type LastSeenTimes,
  updateLastSeenTimes,
} from '../domain/bluetooth/lastSeen';
import type { KeyValueStore } from '../services/types';
import { readRecord, type RecordFormat, writeRecord } from './records';

const STORAGE_KEY = 'bluetoothLastSeen';

const RECORD_FORMAT: RecordFormat<LastSeenTimes> = {
  version: 1,
  // The upper bound is the largest timestamp that `Date` accepts.
  schema: z.record(z.string(), z.int().min(0).max(8.64e15)),
};

export interface LastSeenUpdate {
  times: LastSeenTimes;
  isSaved: boolean;
}

/** Records `connectedAddresses` as seen at `now` and returns all saved times. */
export function recordLastSeenTimes(
  storage: KeyValueStore,
  connectedAddresses: readonly string[],
  now: number,
): LastSeenUpdate {
  const savedTimes = readRecord(storage, STORAGE_KEY, RECORD_FORMAT) ?? {};
  const times = updateLastSeenTimes(savedTimes, connectedAddresses, now);
  const isSaved =
    times === savedTimes ||
    writeRecord(storage, STORAGE_KEY, RECORD_FORMAT, times);
  return { times, isSaved };
}
