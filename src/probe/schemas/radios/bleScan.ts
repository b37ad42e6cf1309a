import { z } from 'zod';
import { defineFact } from '../defineFact';
import { locationAccessSchema } from './locationAccess';

export const bleScanAccessSchema = z.object({
  sdk: defineFact(z.int().positive()),
  hasLowEnergy: defineFact(z.boolean()),
  isEnabled: defineFact(z.boolean()),
  /** Absent below API 31, which introduced `BLUETOOTH_SCAN`. */
  hasScanPermission: defineFact(z.boolean()),
  locationAccess: defineFact(locationAccessSchema),
});

const bleScanResultSchema = z.object({
  address: z.string().min(1),
  /** 127 means that the controller measured no signal strength. */
  rssiDbm: z.int(),
  /** `ScanRecord.bytes`: the advertisement followed by the scan response. */
  recordBase64: z.base64().nullable().catch(null),
});

export const bleScanResultsSchema = z.array(bleScanResultSchema);

export type BleScanAccess = z.infer<typeof bleScanAccessSchema>;
export type BleScanResult = z.infer<typeof bleScanResultSchema>;
