import { z } from 'zod';
import type {
  Inventory,
  InventoryApp,
} from '../domain/watch/inventory/inventory';
import type { KeyValueStore } from '../services/types';
import { readRecord, type RecordFormat, writeRecord } from './records';

// An app is stored as a tuple: its field names would double the record's size.
const rowSchema = z.tuple([
  z.string(),
  z.string(),
  z.number(),
  z.number(),
  z.array(z.string()),
  z.array(z.string()),
]);

const storedInventorySchema = z.object({
  createdAt: z.iso.datetime(),
  isFull: z.boolean(),
  apps: z.array(rowSchema),
});

type InventoryRow = z.infer<typeof rowSchema>;

const INVENTORY_FORMAT: RecordFormat<z.infer<typeof storedInventorySchema>> = {
  version: 1,
  schema: storedInventorySchema,
};

function encodeRow(app: InventoryApp): InventoryRow {
  return [
    app.packageName,
    app.label,
    app.powerMask,
    app.unreadPowerMask,
    app.signerIds,
    app.pastSignerIds,
  ];
}

function decodeRow(row: InventoryRow): InventoryApp {
  const [
    packageName,
    label,
    powerMask,
    unreadPowerMask,
    signerIds,
    pastSignerIds,
  ] = row;
  return {
    packageName,
    label,
    powerMask,
    unreadPowerMask,
    signerIds,
    pastSignerIds,
  };
}

export function readInventory(
  storage: KeyValueStore,
  key: string,
): Inventory | null {
  const record = readRecord(storage, key, INVENTORY_FORMAT);
  return record && { ...record, apps: record.apps.map(decodeRow) };
}

/** A `null` inventory removes `key`. Returns whether the write succeeded. */
export function writeInventory(
  storage: KeyValueStore,
  key: string,
  inventory: Inventory | null,
): boolean {
  if (inventory === null) {
    storage.remove(key);
    return true;
  }
  return writeRecord(storage, key, INVENTORY_FORMAT, {
    ...inventory,
    apps: inventory.apps.map(encodeRow),
  });
}
