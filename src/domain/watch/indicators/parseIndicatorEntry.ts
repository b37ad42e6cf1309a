import { z } from 'zod';
import { isPublicTestKey } from '../../apps/signers';
import { INDICATOR_TYPES, type IndicatorEntry } from './indicatorList';

const PACKAGE_NAME = /^[A-Za-z]\w*(\.\w+)+$/;
const SHA1_HEX = /^[0-9a-f]{40}$/;

const valuesSchema = z.array(z.string().trim().catch('')).nullish();

const entrySchema = z.object({
  name: z.string().trim().normalize().min(1),
  type: z.string().trim().toLowerCase().pipe(z.enum(INDICATOR_TYPES)),
  packages: valuesSchema,
  certificates: valuesSchema,
});

interface ParsedEntry {
  entry: IndicatorEntry;
  skippedValueCount: number;
}

/** Returns `null` if `yamlValue` does not have the structure of a list entry. */
export function parseIndicatorEntry(yamlValue: unknown): ParsedEntry | null {
  const { data } = entrySchema.safeParse(yamlValue);
  if (data === undefined) return null;

  const packages = data.packages ?? [];
  const certificates = data.certificates ?? [];
  const packageNames = packages.filter(name => PACKAGE_NAME.test(name));
  const certificateSha1s = certificates
    .map(fingerprint => fingerprint.replace(/:/g, '').toLowerCase())
    .filter(sha1 => SHA1_HEX.test(sha1) && !isPublicTestKey(sha1));
  const listedCount = packages.length + certificates.length;
  const retainedCount = packageNames.length + certificateSha1s.length;

  return {
    entry: {
      name: data.name,
      type: data.type,
      packageNames,
      certificateSha1s,
    },
    skippedValueCount: listedCount - retainedCount,
  };
}
