import type { CertificateDigests } from '../../apps/installedApp';
import { getValueOrNull, isKnown } from '../../facts';
import type { AppSurvey, SurveyedApp } from '../appSurvey';
import { encodePowerMask } from '../powerMask';

// 80 bits of a certificate's SHA-256: too many to match with a forged one.
const SIGNER_ID_LENGTH = 20;

export interface InventoryApp {
  packageName: string;
  label: string;
  powerMask: number;
  unreadPowerMask: number;
  /** Empty if the signers were not read. */
  signerIds: string[];
  pastSignerIds: string[];
}

export interface Inventory {
  /** The time of its audit, in ISO 8601. */
  createdAt: string;
  /** Whether `apps` is known to hold every installed app. */
  isFull: boolean;
  apps: InventoryApp[];
}

function getSignerId({ sha256 }: CertificateDigests): string {
  return sha256.slice(0, SIGNER_ID_LENGTH);
}

function createInventoryApp({
  app,
  grants,
  unreadGrants,
}: SurveyedApp): InventoryApp {
  const signing = getValueOrNull(app.signing);
  return {
    packageName: app.packageName,
    label: app.label,
    powerMask: encodePowerMask(grants),
    unreadPowerMask: encodePowerMask(unreadGrants),
    signerIds: signing?.signers.map(getSignerId) ?? [],
    pastSignerIds: signing?.pastSigners.map(getSignerId) ?? [],
  };
}

/** Returns `null` if the app list was not read. */
export function createInventory(
  { appList, surveyedApps }: AppSurvey,
  createdAt: string,
): Inventory | null {
  if (!isKnown(appList.apps)) return null;
  return {
    createdAt,
    isFull: appList.isFull,
    apps: surveyedApps.map(createInventoryApp),
  };
}

/** Selects what the next audit is compared with. A short list keeps `baseline`. */
export function selectBaseline(
  baseline: Inventory | null,
  latest: Inventory | null,
): Inventory | null {
  if (latest === null) return baseline;
  return baseline?.isFull && !latest.isFull ? baseline : latest;
}
