import { sanitizeText } from '../text/sanitizeText';
import { inferDeviceKind } from './deviceKind';
import type { Attribute, NetworkHost } from './networkHost';
import type { ScanTarget } from './scanTarget';

const MAX_TEXT_LENGTH = 80;
const MAX_SERVICE_COUNT = 24;

// Ties are broken by value so that the order of arrival never changes a label's key.
function compareAttributes(left: Attribute, right: Attribute): number {
  if (left.priority !== right.priority) return right.priority - left.priority;
  return Number(left.value > right.value) - Number(left.value < right.value);
}

function selectValue(
  attributes: readonly Attribute[],
  field: Attribute['field'],
): string | null {
  const [selected] = attributes
    .filter(attribute => attribute.field === field && attribute.value.trim())
    .sort(compareAttributes);
  if (selected === undefined) return null;
  return sanitizeText(selected.value.trim(), MAX_TEXT_LENGTH);
}

function listServices(attributes: readonly Attribute[]): string[] {
  const services = attributes
    .filter(({ field }) => field === 'service')
    .map(({ value }) => value);
  return Array.from(new Set(services)).sort().slice(0, MAX_SERVICE_COUNT);
}

/** Merges all replies about `ip`. The result is independent of their order. */
export function mergeHost(
  ip: string,
  attributes: readonly Attribute[],
  target: Pick<ScanTarget, 'localAddress' | 'gateway'>,
): NetworkHost {
  const host = {
    ip,
    hostname: selectValue(attributes, 'hostname'),
    name: selectValue(attributes, 'name'),
    model: selectValue(attributes, 'model'),
    mac: selectValue(attributes, 'mac'),
    services: listServices(attributes),
    isThisPhone: ip === target.localAddress,
    isGateway: ip === target.gateway,
  };
  return { ...host, kind: inferDeviceKind(host) };
}
