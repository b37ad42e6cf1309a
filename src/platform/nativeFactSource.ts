import type { FactSource } from '../probe/FactSource';
import { readDeviceBasics } from './deviceBasics';
import NativeDeviceProbe from './NativeDeviceProbe';

const kotlinSource: Omit<FactSource, 'readDeviceBasics'> = NativeDeviceProbe;

// A Turbo Module resolves its methods lazily, so spreading it would copy none.
export const nativeFactSource: FactSource = Object.create(kotlinSource, {
  readDeviceBasics: { value: readDeviceBasics },
});
