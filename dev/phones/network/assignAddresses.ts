import type { DevicesByAddress } from './answerQuery';
import { ROUTER, type SimulatedDevice } from './homeDevices';

/** Leases an address from `pool` to each device, as far as the pool lasts. */
export function assignAddresses(
  devices: readonly SimulatedDevice[],
  pool: readonly string[],
  gateway: string,
): DevicesByAddress {
  const devicesByAddress = new Map([[gateway, ROUTER]]);
  for (const device of devices) {
    const address =
      pool.find(candidate => candidate.endsWith(`.${device.hostNumber}`)) ??
      pool.find(candidate => !devicesByAddress.has(candidate));
    if (address !== undefined && address !== gateway) {
      devicesByAddress.set(address, device);
    }
  }
  return devicesByAddress;
}
