import { assertRange, createDataView } from '../byteSource';
import { rethrowNonParseError } from '../InvalidApkError';
import { enforceLimit, LIMITS } from '../limits';
import {
  type Chunk,
  CHUNK_HEADER_SIZE,
  ChunkType,
  parseChunk,
} from '../resources/chunks';
import {
  decodePoolString,
  parseStringPool,
  type StringPool,
} from '../resources/stringPool';
import { isStringValue, type TypedValue } from '../resources/typedValue';

const NO_STRING = 0xffffffff;
const MIN_ATTRIBUTE_SIZE = 20;

export interface XmlElement {
  name: string | null;
  children: XmlElement[];
  attributesOffset: number;
  attributeSize: number;
  attributeCount: number;
}

/**
 * A compiled XML document. Like Android, it ignores the root chunk's type, skips
 * unknown chunks and decodes a string only when it is used.
 */
export class BinaryXml {
  readonly root: XmlElement;
  private readonly view: DataView;
  private readonly stringsByIndex = new Map<number, string | null>();
  private stringPool: StringPool | null = null;
  private resourceMap: Chunk | null = null;

  constructor(bytes: Uint8Array) {
    this.view = createDataView(bytes);
    const { bodyOffset, endOffset } = parseChunk(this.view, 0, 0, bytes.length);
    const firstNodeOffset = this.parseTables(bodyOffset, endOffset);
    this.root = this.parseElements(firstNodeOffset, endOffset);
  }

  getString(stringIndex: number): string | null {
    let text = this.stringsByIndex.get(stringIndex);
    if (text === undefined) {
      text = this.decodeString(stringIndex);
      this.stringsByIndex.set(stringIndex, text);
    }
    return text;
  }

  /** Android identifies its own attributes by ID, whatever their name or namespace. */
  findValueById(element: XmlElement, resourceId: number): TypedValue | null {
    for (let index = 0; index < element.attributeCount; index += 1) {
      const offset = element.attributesOffset + index * element.attributeSize;
      const nameIndex = this.view.getUint32(offset + 4, true);
      if (this.getResourceId(nameIndex) === resourceId)
        return this.getTypedValue(offset);
    }
    return null;
  }

  /** Finds an attribute without a namespace, such as `package`. */
  findTextByName(element: XmlElement, name: string): string | null {
    for (let index = 0; index < element.attributeCount; index += 1) {
      const offset = element.attributesOffset + index * element.attributeSize;
      if (this.getStringAt(offset) || this.getStringAt(offset + 4) !== name)
        continue;
      const value = this.getTypedValue(offset);
      return (
        this.getStringAt(offset + 8) ??
        (isStringValue(value) ? this.getString(value.data) : null)
      );
    }
    return null;
  }

  private getStringAt(offset: number): string | null {
    const stringIndex = this.view.getUint32(offset, true);
    return stringIndex === NO_STRING ? null : this.getString(stringIndex);
  }

  private getTypedValue(attributeOffset: number): TypedValue {
    return {
      type: this.view.getUint8(attributeOffset + 15),
      data: this.view.getUint32(attributeOffset + 16, true),
    };
  }

  private getResourceId(nameIndex: number): number | null {
    if (this.resourceMap === null) return null;
    const offset = this.resourceMap.bodyOffset + nameIndex * 4;
    return offset < this.resourceMap.endOffset
      ? this.view.getUint32(offset, true)
      : null;
  }

  private decodeString(stringIndex: number): string | null {
    const pool = this.stringPool;
    if (pool === null || stringIndex >= pool.stringCount) return null;
    try {
      const relativeOffset = this.view.getUint32(
        pool.indexOffset + stringIndex * 4,
        true,
      );
      return decodePoolString(
        pool,
        this.view,
        pool.dataOffset + relativeOffset,
      );
    } catch (error) {
      rethrowNonParseError(error);
      return null;
    }
  }

  /** Reads the chunks before the first XML node, and returns that node's offset. */
  private parseTables(startOffset: number, endOffset: number): number {
    let offset = startOffset;
    while (offset < endOffset) {
      const chunk = parseChunk(this.view, offset, offset, endOffset);
      if (
        chunk.type >= ChunkType.XmlStartNamespace &&
        chunk.type < ChunkType.XmlResourceMap
      )
        break;
      if (chunk.type === ChunkType.XmlResourceMap) this.resourceMap = chunk;
      if (chunk.type === ChunkType.StringPool)
        this.stringPool = parseStringPool(this.view, offset, chunk);
      offset = chunk.endOffset;
    }
    return offset;
  }

  private parseElements(startOffset: number, endOffset: number): XmlElement {
    const openElements: XmlElement[] = [];
    let root: XmlElement | undefined;
    let elementCount = 0;
    let offset = startOffset;
    while (offset + CHUNK_HEADER_SIZE <= endOffset) {
      const chunk = parseChunk(this.view, offset, offset, endOffset);
      if (chunk.type === ChunkType.XmlStartElement) {
        const element = this.parseElement(chunk);
        root ??= element;
        openElements[openElements.length - 1]?.children.push(element);
        openElements.push(element);
        elementCount += 1;
        enforceLimit(LIMITS.manifestDepth, openElements.length);
        enforceLimit(LIMITS.manifestElementCount, elementCount);
      } else if (chunk.type === ChunkType.XmlEndElement && root !== undefined) {
        if (openElements.pop() === root) break;
      }
      offset = chunk.endOffset;
    }
    if (root === undefined) throw new RangeError('The document has no element');
    return root;
  }

  private parseElement({ bodyOffset, endOffset }: Chunk): XmlElement {
    const attributesOffset =
      bodyOffset + this.view.getUint16(bodyOffset + 8, true);
    const attributeSize = this.view.getUint16(bodyOffset + 10, true);
    const attributeCount = this.view.getUint16(bodyOffset + 12, true);
    assertRange(
      endOffset,
      attributesOffset,
      attributeCount * Math.max(attributeSize, MIN_ATTRIBUTE_SIZE),
    );
    return {
      name: this.getStringAt(bodyOffset + 4),
      children: [],
      attributesOffset,
      attributeSize,
      attributeCount,
    };
  }
}

export function listChildren(
  element: XmlElement | undefined,
  name: string,
): XmlElement[] {
  return element?.children.filter(child => child.name === name) ?? [];
}
