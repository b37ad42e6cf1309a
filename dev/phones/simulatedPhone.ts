import { createStore, type StoreApi } from 'zustand/vanilla';
import { type ApkState, createApkState } from './apk/apkState';
import { type AppsState, createAppsState } from './apps/appsState';
import {
  type AttestationState,
  createAttestationState,
} from './attestation/attestationState';
import { type AuditState, createAuditState } from './audit/auditState';
import {
  type HardwareState,
  createHardwareState,
} from './hardware/hardwareState';
import { type NetworkState, createNetworkState } from './network/networkState';
import { type RadiosState, createRadiosState } from './radios/radiosState';
import { type SystemState, createSystemState } from './system/systemState';
import { type WatchState, createWatchState } from './watch/watchState';
import type { PhoneProfile } from './profiles';

/** The mutable Android state of a simulated phone, one store per topic. */
export interface SimulatedPhone {
  profile: PhoneProfile;
  apk: StoreApi<ApkState>;
  apps: StoreApi<AppsState>;
  attestation: StoreApi<AttestationState>;
  audit: StoreApi<AuditState>;
  hardware: StoreApi<HardwareState>;
  network: StoreApi<NetworkState>;
  radios: StoreApi<RadiosState>;
  system: StoreApi<SystemState>;
  watch: StoreApi<WatchState>;
}

export function createSimulatedPhone(profile: PhoneProfile): SimulatedPhone {
  return {
    profile,
    apk: createStore(() => createApkState(profile)),
    apps: createStore(() => createAppsState(profile)),
    attestation: createStore(() => createAttestationState(profile)),
    audit: createStore(() => createAuditState(profile)),
    hardware: createStore(() => createHardwareState(profile)),
    network: createStore(() => createNetworkState(profile)),
    radios: createStore(() => createRadiosState(profile)),
    system: createStore(() => createSystemState(profile)),
    watch: createStore(() => createWatchState(profile)),
  };
}
