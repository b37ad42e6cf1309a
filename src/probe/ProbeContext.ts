import type { PackageReader } from './apps/packageReader';
import type { FactReader } from './factReader';

/** The readers that all parts of `DeviceProbe` share. */
export interface ProbeContext {
  reader: FactReader;
  packageReader: PackageReader;
}
