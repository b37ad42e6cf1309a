import { InvalidApkError, type InvalidApkReason } from './InvalidApkError';

const MIB = 1024 * 1024;

interface Limit {
  maximum: number;
  reason: InvalidApkReason;
}

export const LIMITS = {
  zipEntryCount: { maximum: 500_000, reason: 'countLimit' },
  zipDirectorySize: { maximum: 64 * MIB, reason: 'sizeLimit' },
  manifestSize: { maximum: 8 * MIB, reason: 'sizeLimit' },
  manifestElementCount: { maximum: 50_000, reason: 'countLimit' },
  manifestDepth: { maximum: 64, reason: 'nestingLimit' },
  deflatedResourceTableSize: { maximum: 128 * MIB, reason: 'sizeLimit' },
  resourceTableReadCount: { maximum: 50_000, reason: 'countLimit' },
  signingBlockSize: { maximum: 16 * MIB, reason: 'sizeLimit' },
  signatureFilesSize: { maximum: MIB, reason: 'sizeLimit' },
  certificateSize: { maximum: 64 * 1024, reason: 'sizeLimit' },
  signingListLength: { maximum: 32, reason: 'countLimit' },
  bundleApkCount: { maximum: 5000, reason: 'countLimit' },
} satisfies Record<string, Limit>;

export function enforceLimit({ maximum, reason }: Limit, value: number): void {
  if (value > maximum) throw new InvalidApkError(reason);
}
