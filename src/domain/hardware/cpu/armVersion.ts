import { getCoreArchitecture } from './armCores';
import type { Cpuinfo } from './cpuinfo';

export interface ArmVersion {
  /** For example "ARMv8.2-A". */
  name: string;
  /** True if an unlisted core may implement a later version. */
  isLowerBound: boolean;
}

// Newest first. A core may adopt single features of later versions (Cortex-A55
// is ARMv8.2-A and has lrcpc), so those features are no evidence by themselves.
const ARCHITECTURE_EVIDENCE = [
  { architecture: 9.2, flags: ['sme'] },
  { architecture: 9, flags: ['sve2'] },
  { architecture: 8.6, flags: ['i8mm', 'bf16', 'ecv', 'frint'] },
  { architecture: 8.5, flags: ['flagm2', 'frint', 'sb'] },
  { architecture: 8.4, flags: ['dit', 'uscat', 'ilrcpc', 'flagm', 'fcma'] },
  { architecture: 8.3, flags: ['jscvt', 'fcma', 'lrcpc'] },
  { architecture: 8.2, flags: ['dcpop'] },
  { architecture: 8.2, flags: ['asimddp'] },
  { architecture: 8.2, flags: ['asimdhp'] },
  { architecture: 8.1, flags: ['atomics', 'asimdrdm'] },
  { architecture: 8, flags: ['asimd'] },
  // A 32-bit process sees no asimd.
  { architecture: 8, flags: ['crc32'] },
  { architecture: 8, flags: ['aes'] },
  { architecture: 7, flags: ['neon'] },
  { architecture: 7, flags: ['vfpv3'] },
];

function findMinimumArchitecture(features: readonly string[]): number | null {
  const evidence = ARCHITECTURE_EVIDENCE.find(({ flags }) =>
    flags.every(flag => features.includes(flag)),
  );
  return evidence?.architecture ?? null;
}

function formatArchitecture(architecture: number): string {
  return `ARMv${architecture}-A`;
}

/** Returns the lowest version among the cores, or null without ARM evidence. */
export function findArmVersion({
  parts,
  features,
}: Pick<Cpuinfo, 'parts' | 'features'>): ArmVersion | null {
  // x86 lists no parts, and shares flag names such as aes.
  if (parts.length === 0) return null;
  const architectures = [...new Set(parts.map(getCoreArchitecture))];
  const lowestListed = Math.min(
    ...architectures.filter(architecture => architecture !== null),
  );
  if (!architectures.includes(null)) {
    return { name: formatArchitecture(lowestListed), isLowerBound: false };
  }

  const minimum = findMinimumArchitecture(features);
  if (minimum === null) return null;
  return {
    name: formatArchitecture(Math.min(minimum, lowestListed)),
    isLowerBound: minimum < lowestListed,
  };
}
