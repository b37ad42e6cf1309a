import { readFileSync, statSync } from 'node:fs';
import type { Capture } from '../../../src/domain/capture/capture';
import type { FactSource } from '../../../src/probe/FactSource';
import { createSimulatedPhone } from '../simulatedPhone';
import { createSimulatedSource } from '../simulatedSource';
import { assertCaptureSize, decodeCapture } from './captureFile';

/** Throws, naming the cause, if the file at `filePath` is not a capture. */
export function readCaptureFile(filePath: string): Capture {
  assertCaptureSize(statSync(filePath).size);
  return decodeCapture(readFileSync(filePath));
}

/** Replays `capture`. Every fact that it does not hold is absent. */
export function createCaptureSource(capture: Capture): FactSource {
  const phone = createSimulatedPhone('stock');
  phone.system.setState({ capture });
  return createSimulatedSource(phone);
}
