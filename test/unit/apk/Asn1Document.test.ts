import { fromHex, toHex } from '@exodus/bytes/hex.js';
import { Asn1Document } from '../../../src/domain/apk/signing/Asn1Document';
import { formatDistinguishedName } from '../../../src/domain/apk/signing/distinguishedName';

function parseDocument(spacedHex: string) {
  return new Asn1Document(fromHex(spacedHex.replace(/ /g, '')));
}

function listChildEncodings(spacedHex: string) {
  const document = parseDocument(spacedHex);
  return document
    .listChildren(document.root)
    .map(child => toHex(document.getEncoding(child)));
}

test.each([
  ['a definite length', '3005 020101 0500', ['020101', '0500']],
  ['a length that is not minimal', '30820002 0500', ['0500']],
  [
    'nested indefinite lengths',
    '3080 30800500 0000 0500 0000',
    ['308005000000', '0500'],
  ],
  ['zero bytes inside a value', '3080 04020000 0000', ['04020000']],
])(
  'lists the children of a sequence with %s',
  (_description, spacedHex, expected) => {
    expect(listChildEncodings(spacedHex)).toEqual(expected);
  },
);

test.each([
  ['no bytes', ''],
  ['a child that exceeds its parent', '3002 0403000000'],
  ['no end-of-contents marker', '3080 0500'],
  ['more than 10,000 headers', `3080 ${'0500'.repeat(10_000)} 0000`],
])('throws a RangeError for %s', (_description, spacedHex) => {
  expect(() => listChildEncodings(spacedHex)).toThrow(RangeError);
});

test.each([
  ['a UTF8String', '0603550403 0c02c3b1', 'CN=ñ'],
  ['a BMPString', '0603550403 1e024e2d', 'CN=中'],
  ['a type without a short name', '0603550461 13024142', '2.5.4.97=AB'],
  ['a value that is not a string', '0603550403 02020102', 'CN=#02020102'],
])('formats a name with %s', (_description, attributeHex, expected) => {
  const document = parseDocument(`300d 310b 3009 ${attributeHex}`);
  expect(formatDistinguishedName(document, document.root)).toBe(expected);
});
