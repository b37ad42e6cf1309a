import type { ApkSource } from '../../../src/probe/apk/ApkSource';
import type { SimulatedPhone } from '../simulatedPhone';
import { createFileSource, type OpenHandles } from './fileSource';

export function createApkSource(phone: SimulatedPhone): ApkSource {
  const handles: OpenHandles = { files: new Map(), directories: new Map() };
  return createFileSource(phone, handles);
}
