import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import {
  createSimulatedPhone,
  type SimulatedPhone,
} from '../../../dev/phones/simulatedPhone';

/** The port in every URL that the test network's devices announce. */
export const ANNOUNCED_PORT = 8080;
/** Holds one byte for each connection to `ANNOUNCED_PORT`. */
export const CONNECTION_LOG_PATH = '/run/announced-url-connections';

export function formatAddress(lastOctet: number): string {
  return `192.168.77.${lastOctet}`;
}

export const ROUTER_ADDRESS = formatAddress(1);
export const AVAHI_ADDRESS = formatAddress(10);
export const NETBIOS_ADDRESS = formatAddress(22);
export const FLOODING_ADDRESS = formatAddress(23);
export const PHONE_ADDRESS = formatAddress(42);

export function createConnectedPhone(prefixLength = 24): SimulatedPhone {
  const phone = createSimulatedPhone('stock');
  phone.radios.setState({
    linkAddresses: [{ address: PHONE_ADDRESS, prefixLength }],
    gateway: ROUTER_ADDRESS,
  });
  return phone;
}

export function runIpCommands(...commands: string[]): string {
  const options = { input: commands.join('\n'), encoding: 'utf8' } as const;
  return execFileSync('ip', ['-json', '-stats', '-batch', '-'], options);
}

export function countOutsidePackets(): number {
  const [link] = JSON.parse(runIpCommands('link show sonda-outside'));
  return link.stats64.tx.packets;
}

export function countAnnouncedUrlConnections(): number {
  return readFileSync(CONNECTION_LOG_PATH).length;
}

/** Counts the TCP and UDP sockets that the JVM holds open. */
export function countJvmSockets(): number {
  const output = execFileSync('ss', ['-tuanp'], { encoding: 'utf8' });
  return output.split('\n').filter(line => line.includes('"java"')).length;
}
