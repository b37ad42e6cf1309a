import { z } from 'zod';
import {
  type Capture,
  CAPTURE_FORMAT,
  CAPTURE_VERSION,
} from '../../../src/domain/capture/capture';
import { decodeTextFile } from '../../../src/domain/text/decodeTextFile';
import { sanitizeText } from '../../../src/domain/text/sanitizeText';

export const MAX_CAPTURE_BYTES = 64 * 1024 * 1024;

const headerSchema = z.looseObject({ format: z.literal(CAPTURE_FORMAT) });

const factSchema = z.union(
  [
    z.object({ value: z.unknown().nonoptional() }),
    z.object({
      missing: z.enum(['absent', 'denied', 'error', 'timeout']),
      detail: z.string().optional(),
    }),
  ],
  'expected {"value": …} or {"missing": "absent|denied|error|timeout"}',
);

const captureSchema = z.object({
  format: z.literal(CAPTURE_FORMAT),
  version: z.literal(CAPTURE_VERSION),
  appVersion: z.string(),
  createdAt: z.iso.datetime({ offset: true }),
  includesApps: z.boolean(),
  facts: z.record(z.string(), factSchema),
});

function parseJson(text: string): unknown {
  if (text.trim() === '') throw new Error('Not a capture: the file is empty.');
  if (text.includes('\0')) {
    throw new Error(
      'Not a capture: the file is binary, or UTF-16 without a byte-order mark.',
    );
  }
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(
      `Not a capture: the file is not JSON, or is truncated (${sanitizeText(String(error))}).`,
    );
  }
}

/** Throws if a file of `byteCount` bytes is too large to be read as a capture. */
export function assertCaptureSize(byteCount: number): void {
  if (byteCount > MAX_CAPTURE_BYTES) {
    throw new Error(
      `Too large for a capture: the file has ${byteCount} bytes and the limit is ${MAX_CAPTURE_BYTES}.`,
    );
  }
}

/** Decodes a saved capture. Throws, naming the cause, if `bytes` holds none. */
export function decodeCapture(bytes: Uint8Array): Capture {
  const json = parseJson(decodeTextFile(bytes));
  const header = headerSchema.safeParse(json);
  if (!header.success) {
    throw new Error(
      `Not a capture: the JSON has no "format": "${CAPTURE_FORMAT}". Share one from Sonda's Settings.`,
    );
  }
  const { version } = header.data;
  if (typeof version === 'number' && version > CAPTURE_VERSION) {
    throw new Error(
      `The capture is from a newer Sonda: its format version is ${version} and this checkout reads version ${CAPTURE_VERSION}.`,
    );
  }
  const capture = captureSchema.safeParse(json);
  if (!capture.success) {
    const causes = capture.error.issues.map(
      ({ path, message }) => `${path.join('.')}: ${message}`,
    );
    throw new Error(
      `The capture is invalid at ${sanitizeText(causes.join('; '))}.`,
    );
  }
  return capture.data;
}
