import type { PhoneProfile } from '../profiles';
import {
  createCrowdedDevices,
  HOME_DEVICES,
  type SimulatedDevice,
} from './homeDevices';
import type { SubnetPreset } from './subnetPresets';

export interface NetworkState {
  /** Every device on the Wi-Fi network but the router and the phone. */
  devices: SimulatedDevice[];
  subnetPreset: SubnetPreset;
  /** Whether an active VPN lets an app bind a socket to Wi-Fi. */
  allowsVpnBypass: boolean;
  /** Holds a scan in the middle of its first pass. */
  isScanStalled: boolean;
}

export function createNetworkState(profile: PhoneProfile): NetworkState {
  return {
    devices: profile === 'crowded' ? createCrowdedDevices() : HOME_DEVICES,
    subnetPreset: 'default',
    allowsVpnBypass: true,
    isScanStalled: false,
  };
}
