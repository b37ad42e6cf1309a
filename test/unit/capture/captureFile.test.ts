import { readFileSync } from 'node:fs';
import {
  assertCaptureSize,
  decodeCapture,
  MAX_CAPTURE_BYTES,
} from '../../../dev/phones/capture/captureFile';
import {
  createCaptureSource,
  readCaptureFile,
} from '../../../dev/phones/capture/captureSource';
import { serializeCapture } from '../../../src/domain/capture/capture';
import { createDeviceProbe } from '../../../src/probe/DeviceProbe';

const FIXTURE_PATH = 'test/fixtures/captures/rooted-v1.json';
const fixtureText = readFileSync(FIXTURE_PATH, 'utf8');
const fixture = JSON.parse(fixtureText);

function encodeFixture(changes) {
  return Buffer.from(JSON.stringify({ ...fixture, ...changes }));
}

test('a version 1 capture of an unlocked phone fails the bootloader check', async () => {
  const probe = createDeviceProbe(
    createCaptureSource(readCaptureFile(FIXTURE_PATH)),
  );
  expect(await probe.runChecks()).toContainEqual(
    expect.objectContaining({ id: 'bootloader', status: 'fail' }),
  );
});

test('a method that the capture does not hold is absent', async () => {
  const source = createCaptureSource({ ...fixture, facts: {} });
  expect(JSON.parse(await source.readDisplay())).toEqual({ missing: 'absent' });
});

test.each(['utf8', 'utf16le'])(
  'a file saved on Windows as %s reads the same',
  encoding => {
    const windowsText = `\ufeff${fixtureText.replaceAll('\n', '\r\n')}`;
    expect(decodeCapture(Buffer.from(windowsText, encoding))).toEqual(fixture);
  },
);

test('text outside ASCII is escaped and reads back unchanged', () => {
  const capture = {
    ...fixture,
    facts: { readWidevineLevel: { value: 'Câmera \u202e📷' } },
  };
  const fileText = serializeCapture(capture);
  expect(fileText).toMatch(/^[\n -~]+$/);
  expect(decodeCapture(Buffer.from(fileText))).toEqual(capture);
});

test.each([
  ['an empty file', Buffer.from('\n'), 'the file is empty'],
  ['a binary file', Buffer.from('PK\x03\x04\0\0'), 'the file is binary'],
  [
    'a truncated file',
    Buffer.from(fixtureText.slice(0, 500)),
    'not JSON, or is truncated',
  ],
  [
    'other JSON',
    Buffer.from('{"score": 95}'),
    'has no "format": "sonda-capture"',
  ],
  [
    'a newer format',
    encodeFixture({ version: 2, facts: [] }),
    'newer Sonda: its format version is 2',
  ],
  [
    'a file without facts',
    encodeFixture({ facts: undefined }),
    'invalid at facts:',
  ],
  [
    'a malformed fact',
    encodeFixture({ facts: { readWifi: {} } }),
    'invalid at facts.readWifi: expected {"value"',
  ],
])('%s is refused with its cause', (_description, bytes, expectedMessage) => {
  expect(() => decodeCapture(bytes)).toThrow(expectedMessage);
});

test('an oversized file is refused with the limit', () => {
  expect(() => assertCaptureSize(MAX_CAPTURE_BYTES + 1)).toThrow(
    `the limit is ${MAX_CAPTURE_BYTES}`,
  );
});
