import { type AsnType, BaseBlock } from 'asn1js';
import { parseAsn1 } from '../../asn1';
import { assertRange } from '../byteSource';

const UNIVERSAL_CLASS = 1;
const CONTEXT_SPECIFIC_CLASS = 3;
const END_OF_CONTENTS_SIZE = 2;
/** A certificate takes about 50. */
const MAX_HEADER_READ_COUNT = 10_000;

/** The position of an undecoded element. */
export interface Asn1Element {
  isConstructed: boolean;
  /** `null` unless the tag is universal. */
  universalTag: number | null;
  /** `null` unless the tag is context-specific. */
  contextTag: number | null;
  offset: number;
  contentOffset: number;
  contentEndOffset: number;
  endOffset: number;
}

/** An element that malformed data may lack. Using it then throws a `RangeError`. */
export type ExpectedElement = Asn1Element | undefined;

function requireElement(element: ExpectedElement): Asn1Element {
  if (element === undefined) throw new RangeError('Expected an ASN.1 element');
  return element;
}

/**
 * BER data that is decoded on demand. Decoding a whole certificate takes several
 * times as long as reading the rest of an APK, and few of its values are shown.
 */
export class Asn1Document {
  readonly root: Asn1Element;
  /** Holds the tag and length that `readHeader` decoded last. */
  private readonly header = new BaseBlock();
  private headerReadCount = 0;

  constructor(private readonly bytes: Uint8Array) {
    this.root = this.readElement(0, bytes.length);
  }

  /** Lists at most the first `maxCount` children. */
  listChildren(
    parent: ExpectedElement,
    maxCount: number = Infinity,
  ): Asn1Element[] {
    if (!parent?.isConstructed)
      throw new RangeError('Expected a constructed ASN.1 element');
    const children: Asn1Element[] = [];
    let offset = parent.contentOffset;
    while (offset < parent.contentEndOffset && children.length < maxCount) {
      const child = this.readElement(offset, parent.contentEndOffset);
      children.push(child);
      offset = child.endOffset;
    }
    return children;
  }

  getEncoding(element: ExpectedElement): Uint8Array {
    const { offset, endOffset } = requireElement(element);
    return this.bytes.subarray(offset, endOffset);
  }

  getContent(element: ExpectedElement): Uint8Array {
    const { contentOffset, contentEndOffset } = requireElement(element);
    return this.bytes.subarray(contentOffset, contentEndOffset);
  }

  decodeValue(element: ExpectedElement): AsnType {
    return parseAsn1(this.getEncoding(element));
  }

  /** Returns the offset of the content. */
  private readHeader(offset: number, endOffset: number): number {
    this.headerReadCount += 1;
    if (this.headerReadCount > MAX_HEADER_READ_COUNT)
      throw new RangeError(`More than ${MAX_HEADER_READ_COUNT} ASN.1 headers`);
    const { idBlock, lenBlock } = this.header;
    const lengthOffset = idBlock.fromBER(
      this.bytes,
      offset,
      endOffset - offset,
    );
    if (lengthOffset === -1)
      throw new RangeError(`Invalid ASN.1 tag: ${idBlock.error}`);
    const contentOffset = lenBlock.fromBER(
      this.bytes,
      lengthOffset,
      endOffset - lengthOffset,
    );
    if (contentOffset === -1)
      throw new RangeError(`Invalid ASN.1 length: ${lenBlock.error}`);
    return contentOffset;
  }

  private readElement(offset: number, parentEndOffset: number): Asn1Element {
    const contentOffset = this.readHeader(offset, parentEndOffset);
    const { isConstructed, tagClass, tagNumber } = this.header.idBlock;
    const { isIndefiniteForm, length } = this.header.lenBlock;
    const endOffset = isIndefiniteForm
      ? this.skipIndefiniteContent(contentOffset, parentEndOffset)
      : contentOffset + length;
    assertRange(parentEndOffset, offset, endOffset - offset);
    return {
      isConstructed,
      universalTag: tagClass === UNIVERSAL_CLASS ? tagNumber : null,
      contextTag: tagClass === CONTEXT_SPECIFIC_CLASS ? tagNumber : null,
      offset,
      contentOffset,
      contentEndOffset:
        endOffset - (isIndefiniteForm ? END_OF_CONTENTS_SIZE : 0),
      endOffset,
    };
  }

  /** Returns the offset after the matching end-of-contents marker. */
  private skipIndefiniteContent(
    contentOffset: number,
    parentEndOffset: number,
  ): number {
    const { idBlock, lenBlock } = this.header;
    let offset = contentOffset;
    let depth = 1;
    while (depth > 0) {
      offset = this.readHeader(offset, parentEndOffset);
      const isEndOfContents =
        idBlock.tagClass === UNIVERSAL_CLASS && idBlock.tagNumber === 0;
      if (isEndOfContents) depth -= 1;
      else if (lenBlock.isIndefiniteForm) depth += 1;
      else offset += lenBlock.length;
    }
    return offset;
  }
}
