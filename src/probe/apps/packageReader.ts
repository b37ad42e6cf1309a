import type { FactReader } from '../factReader';

export type PackageReader = object;

export const createPackageReader: (
  reader: FactReader,
) => PackageReader = () => ({});
