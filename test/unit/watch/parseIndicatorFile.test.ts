import fc from 'fast-check';
import { stringify } from 'yaml';
import { MAX_INDICATOR_FILE_BYTES } from '../../../src/domain/watch/indicators/indicatorList';
import { parseIndicatorFile } from '../../../src/domain/watch/indicators/parseIndicatorFile';
import {
  createEntry,
  LISTED_PACKAGE,
  LISTED_SHA1,
  SAMPLE_YAML,
} from '../../support/watch/indicatorFixtures';

const SAMPLE_RESULT = {
  entries: [
    createEntry({
      packageNames: [LISTED_PACKAGE, 'com.example.android.syncservice'],
    }),
    createEntry({ name: 'SiteOnly', packageNames: [], certificateSha1s: [] }),
  ],
  skippedValueCount: 0,
};

function parseText(text: string) {
  return parseIndicatorFile(Buffer.from(text));
}

function parseEntryWithCertificate(certificate: string) {
  return parseText(SAMPLE_YAML.replace(LISTED_SHA1.toUpperCase(), certificate));
}

test.each([
  ['LF line ends', Buffer.from(SAMPLE_YAML)],
  ['CRLF line ends', Buffer.from(SAMPLE_YAML.replaceAll('\n', '\r\n'))],
  ['CR line ends', Buffer.from(SAMPLE_YAML.replaceAll('\n', '\r'))],
  ['a UTF-8 byte order mark', Buffer.from(`\ufeff${SAMPLE_YAML}`)],
  ['UTF-16 encoding', Buffer.from(`\ufeff${SAMPLE_YAML}`, 'utf16le')],
  [
    'a comment and a document marker',
    Buffer.from(`# List\n---\n${SAMPLE_YAML}`),
  ],
])('imports every entry of a file with %s', (_description, bytes) => {
  expect(parseIndicatorFile(bytes)).toEqual(SAMPLE_RESULT);
});

test('accepts a fingerprint with colons', () => {
  expect(parseEntryWithCertificate(Array(20).fill('A1').join(':'))).toEqual(
    SAMPLE_RESULT,
  );
});

test('keeps a fingerprint that looks like a number', () => {
  const sha1 = `${'1'.repeat(37)}e10`;
  expect(parseEntryWithCertificate(sha1)).toHaveProperty(
    'entries.0.certificateSha1s',
    [sha1],
  );
});

test.each([
  ['the AOSP test key', '61ED377E85D386A8DFEE6B864BD85B0BFAA5AF81'],
  ['a SHA-256 fingerprint', 'AB'.repeat(32)],
])('skips and counts %s', (_description, certificate) => {
  expect(parseEntryWithCertificate(certificate)).toMatchObject({
    entries: [{ certificateSha1s: [] }, {}],
    skippedValueCount: 1,
  });
});

test.each([
  ['an empty file', '\n# Nothing\n', { cause: 'empty' }],
  ['a ZIP archive', 'PK\x03\x04\0\0', { cause: 'notText' }],
  ['a web page', '\n<!DOCTYPE html>\n<html>', { cause: 'webPage' }],
  ['a mapping', 'name: NightOwl\n', { cause: 'notList' }],
  [
    'a syntax error',
    `${SAMPLE_YAML}\t- name: Tabbed\n`,
    { cause: 'invalidYaml', lineNumber: 17 },
  ],
  [
    'an entry without a name',
    `${SAMPLE_YAML}- type: stalkerware\n`,
    { cause: 'invalidEntry', lineNumber: 17 },
  ],
  [
    'an unknown type',
    '- name: A\n  type: adware\n',
    { cause: 'invalidEntry', lineNumber: 1 },
  ],
  ['an unresolved alias', '- *missing\n', { cause: 'notList' }],
  [
    'a repeated key',
    `${SAMPLE_YAML}  name: Merged\n`,
    { cause: 'invalidEntry', lineNumber: 13 },
  ],
  [
    'a list without indicators',
    '- name: A\n  type: stalkerware\n',
    { cause: 'noIndicators' },
  ],
  [
    'an oversized file',
    SAMPLE_YAML.padEnd(MAX_INDICATOR_FILE_BYTES + 1),
    { cause: 'tooLarge' },
  ],
])('rejects %s with its cause', (_description, text, error) => {
  expect(parseText(text)).toEqual({ error });
});

test('accepts a file of exactly the size limit', () => {
  expect(parseText(SAMPLE_YAML.padEnd(MAX_INDICATOR_FILE_BYTES))).toEqual(
    SAMPLE_RESULT,
  );
});

test('rejects exponential alias expansion', () => {
  const levels = Array.from(
    { length: 12 },
    (_, level) =>
      `  k${level + 1}: &a${level + 1} [${Array(9).fill(`*a${level}`).join(', ')}]`,
  );
  const text = [
    '- name: A',
    '  type: stalkerware',
    '  k0: &a0 [x]',
    ...levels,
  ].join('\n');
  expect(parseText(text)).toHaveProperty('error.cause', 'notList');
});

test.each(['[', '- '])('rejects %j nested beyond the call stack', opening => {
  expect(parseText(`${opening.repeat(20_000)}x\n- y\n`)).toHaveProperty(
    'error',
  );
});

test('any serialized list imports unchanged', () => {
  const entryArbitrary = fc.record({
    name: fc.stringMatching(/^[A-Z][\w:#'" -]{0,12}\w$/),
    type: fc.constantFrom('stalkerware', 'watchware'),
    packageNames: fc.array(fc.stringMatching(/^[a-zA-Z]\w{0,6}\.\w{1,6}$/), {
      minLength: 1,
    }),
    certificateSha1s: fc.array(fc.stringMatching(/^[0-9a-f]{40}$/)),
  });
  fc.assert(
    fc.property(fc.array(entryArbitrary, { minLength: 1 }), entries => {
      const text = stringify(
        entries.map(({ name, type, packageNames, certificateSha1s }) => ({
          name,
          type,
          packages: packageNames,
          certificates: certificateSha1s,
        })),
      );
      expect(parseText(text)).toEqual({ entries, skippedValueCount: 0 });
    }),
  );
});

test('any corruption of a list yields entries or an error, never an exception', () => {
  const mutationArbitrary = fc.tuple(
    fc.nat(SAMPLE_YAML.length - 1),
    fc.nat(255),
  );
  fc.assert(
    fc.property(
      fc.array(mutationArbitrary),
      fc.nat(SAMPLE_YAML.length),
      (mutations, byteCount) => {
        const bytes = Buffer.from(SAMPLE_YAML);
        for (const [offset, byte] of mutations) bytes[offset] = byte;
        const result = parseIndicatorFile(bytes.subarray(0, byteCount));
        expect('error' in result || result.entries.length > 0).toBe(true);
      },
    ),
    { numRuns: 1000 },
  );
});
