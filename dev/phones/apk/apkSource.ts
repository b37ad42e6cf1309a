import type { ApkSource } from '../../../src/probe/apk/ApkSource';
import type { SimulatedPhone } from '../simulatedPhone';
import { createActivitySource } from './activitySource';
import { createDocumentSource } from './documentSource';
import { createFileSource, type OpenHandles } from './fileSource';
import { createInstallerSource } from './installerSource';

export function createApkSource(phone: SimulatedPhone): ApkSource {
  const handles: OpenHandles = { files: new Map(), directories: new Map() };
  return {
    ...createFileSource(phone, handles),
    ...createDocumentSource(phone, handles),
    ...createInstallerSource(phone, handles),
    ...createActivitySource(phone),
  };
}
