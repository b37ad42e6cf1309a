import { createDataView, sliceBytes } from '../byteSource';
import { enforceLimit, LIMITS } from '../limits';

/** Reads the length-prefixed fields of the v2 and v3 signature schemes. */
export class FieldCursor {
  private readonly view: DataView;
  private offset = 0;

  constructor(readonly bytes: Uint8Array) {
    this.view = createDataView(bytes);
  }

  readUint32(): number {
    const value = this.view.getUint32(this.offset, true);
    this.offset += 4;
    return value;
  }

  readField(): FieldCursor {
    const length = this.readUint32();
    const field = new FieldCursor(sliceBytes(this.bytes, this.offset, length));
    this.offset += length;
    return field;
  }

  skipField(): void {
    const length = this.readUint32();
    this.offset += length;
  }

  readRemainingFields(): FieldCursor[] {
    const fields: FieldCursor[] = [];
    while (this.offset < this.bytes.length) {
      fields.push(this.readField());
      enforceLimit(LIMITS.signingListLength, fields.length);
    }
    return fields;
  }
}
