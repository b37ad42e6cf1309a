import { toHex } from '@exodus/bytes/hex.js';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { BaseStringBlock, ObjectIdentifier } from 'asn1js';
import type { Asn1Document, ExpectedElement } from './Asn1Document';

/** Keyed by the hex of an object identifier's content. */
const ATTRIBUTE_NAME_BY_OID = new Map([
  ['550403', 'CN'],
  ['550405', 'SERIALNUMBER'],
  ['550406', 'C'],
  ['550407', 'L'],
  ['550408', 'ST'],
  ['550409', 'STREET'],
  ['55040a', 'O'],
  ['55040b', 'OU'],
  ['2a864886f70d010901', 'EMAILADDRESS'],
]);

/** UTF8String, and its subsets PrintableString and IA5String. */
const UTF8_TAGS: readonly (number | null)[] = [12, 19, 22];

function formatAttributeType(
  document: Asn1Document,
  type: ExpectedElement,
): string {
  const name = ATTRIBUTE_NAME_BY_OID.get(toHex(document.getContent(type)));
  if (name !== undefined) return name;
  const oid = document.decodeValue(type);
  if (!(oid instanceof ObjectIdentifier))
    throw new RangeError('Expected an OBJECT IDENTIFIER as attribute type');
  return oid.getValue();
}

function formatAttributeValue(
  document: Asn1Document,
  value: ExpectedElement,
): string {
  const isPrimitive = value !== undefined && !value.isConstructed;
  if (isPrimitive && UTF8_TAGS.includes(value.universalTag))
    return utf8toStringLoose(document.getContent(value));
  const decodedValue = isPrimitive ? document.decodeValue(value) : null;
  return decodedValue instanceof BaseStringBlock
    ? decodedValue.getValue()
    : `#${toHex(document.getEncoding(value))}`;
}

function formatAttribute(
  document: Asn1Document,
  attribute: ExpectedElement,
): string {
  const [type, value] = document.listChildren(attribute);
  return `${formatAttributeType(document, type)}=${formatAttributeValue(document, value)}`;
}

/** Formats an X.500 name in the order of `apksigner` and `keytool`. */
export function formatDistinguishedName(
  document: Asn1Document,
  name: ExpectedElement,
): string {
  return document
    .listChildren(name)
    .map(attributes =>
      document
        .listChildren(attributes)
        .map(attribute => formatAttribute(document, attribute))
        .join(' + '),
    )
    .reverse()
    .join(', ');
}
