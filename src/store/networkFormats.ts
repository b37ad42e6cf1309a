import { z } from 'zod';
import { type HostLabel, isValidLabel } from '../domain/network/hostLabels';
import { DEVICE_KINDS } from '../domain/network/networkHost';
import { SCAN_END_REASONS } from '../domain/network/scanEvent';
import type { ScanResult } from '../domain/network/scanResult';
import type { RecordFormat } from './records';

const hostSchema = z.object({
  ip: z.ipv4(),
  hostname: z.string().nullable(),
  name: z.string().nullable(),
  model: z.string().nullable(),
  mac: z.string().nullable(),
  services: z.array(z.string()),
  kind: z.enum(DEVICE_KINDS),
  isThisPhone: z.boolean(),
  isGateway: z.boolean(),
});

const comparisonSchema = z.object({
  baselineStartedAt: z.iso.datetime(),
  isSsidConfirmed: z.boolean(),
  newAddresses: z.array(z.ipv4()),
  goneHosts: z.array(hostSchema),
});

export const SCAN_FORMAT: RecordFormat<ScanResult> = {
  version: 1,
  schema: z.object({
    id: z.string(),
    ssidHash: z.string().nullable(),
    startedAt: z.iso.datetime(),
    range: z.object({
      firstAddress: z.ipv4(),
      lastAddress: z.ipv4(),
      prefixLength: z.int(),
    }),
    gateway: z.ipv4().nullable(),
    hosts: z.array(hostSchema),
    endReason: z.enum(SCAN_END_REASONS),
    comparison: comparisonSchema.nullable(),
  }),
};

export const HOST_LABEL_FORMAT: RecordFormat<HostLabel> = {
  version: 1,
  schema: z.object({
    ip: z.ipv4(),
    hostname: z.string().nullable(),
    ssidHash: z.string().nullable(),
    label: z.string().refine(isValidLabel),
    trusted: z.boolean(),
    updatedAt: z.iso.datetime(),
  }),
};

export const SSID_SALT_FORMAT: RecordFormat<string> = {
  version: 1,
  schema: z.uuid(),
};
