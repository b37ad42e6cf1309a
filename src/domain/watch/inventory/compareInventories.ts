import { decodePowerMask } from '../powerMask';
import type { Power } from '../powers';
import type { Inventory, InventoryApp } from './inventory';

/** In display order. `signerRotated`: the previous key endorsed the new one. */
export const APP_CHANGE_KINDS = [
  'signerChanged',
  'powersGained',
  'added',
  'removed',
  'powersLost',
  'signerRotated',
] as const;

export type AppChangeKind = (typeof APP_CHANGE_KINDS)[number];

export interface AppChange {
  kind: AppChangeKind;
  packageName: string;
  label: string;
  /** The powers gained or lost, or all those of an added app. */
  powers: Power[];
}

export interface InventoryComparison {
  changes: AppChange[];
  /** `false` if an unread fact could hide a change. */
  isComplete: boolean;
}

function createChange(
  kind: AppChangeKind,
  { packageName, label }: InventoryApp,
  powerMask: number = 0,
): AppChange {
  return { kind, packageName, label, powers: decodePowerMask(powerMask) };
}

function findSignerChange(
  { signerIds: olderIds }: InventoryApp,
  { signerIds: newerIds, pastSignerIds }: InventoryApp,
): AppChangeKind | null {
  if (olderIds.length === 0 || newerIds.length === 0) return null;
  const isUnchanged =
    olderIds.length === newerIds.length &&
    olderIds.every(id => newerIds.includes(id));
  if (isUnchanged) return null;
  return olderIds.every(id => pastSignerIds.includes(id))
    ? 'signerRotated'
    : 'signerChanged';
}

/** Returns the powers that `app` holds and `otherApp` is known to lack. */
function findExtraPowerMask(app: InventoryApp, otherApp: InventoryApp): number {
  return app.powerMask & ~otherApp.powerMask & ~otherApp.unreadPowerMask;
}

function isFullyRead({ isFull, apps }: Inventory): boolean {
  return (
    isFull &&
    apps.every(app => app.unreadPowerMask === 0 && app.signerIds.length > 0)
  );
}

/** Reports a change only where both inventories hold the facts that prove it. */
export function compareInventories(
  older: Inventory,
  newer: Inventory,
): InventoryComparison {
  const unmatchedApps = new Map(older.apps.map(app => [app.packageName, app]));
  const changes: AppChange[] = [];
  for (const app of newer.apps) {
    const olderApp = unmatchedApps.get(app.packageName);
    if (olderApp === undefined) {
      if (older.isFull) changes.push(createChange('added', app, app.powerMask));
      continue;
    }
    unmatchedApps.delete(app.packageName);
    const signerChange = findSignerChange(olderApp, app);
    if (signerChange !== null) changes.push(createChange(signerChange, app));
    const gainedMask = findExtraPowerMask(app, olderApp);
    if (gainedMask !== 0) {
      changes.push(createChange('powersGained', app, gainedMask));
    }
    const lostMask = findExtraPowerMask(olderApp, app);
    if (lostMask !== 0) changes.push(createChange('powersLost', app, lostMask));
  }
  if (newer.isFull) {
    unmatchedApps.forEach(app => changes.push(createChange('removed', app)));
  }
  return { changes, isComplete: isFullyRead(older) && isFullyRead(newer) };
}
