const TYPE_NULL = 0x00;
const TYPE_REFERENCE = 0x01;
const TYPE_STRING = 0x03;
const TYPE_DYNAMIC_REFERENCE = 0x07;
const TYPE_FIRST_INTEGER = 0x10;
const TYPE_LAST_INTEGER = 0x1f;

/** A `Res_value`. `data` is an integer, a string index or a resource ID. */
export interface TypedValue {
  type: number;
  data: number;
}

/** Booleans are integers. `null` is a value that could not be resolved. */
export type ResolvedValue = string | number | null;

export function isReference({ type }: TypedValue): boolean {
  return type === TYPE_REFERENCE || type === TYPE_DYNAMIC_REFERENCE;
}

/** `@null` is compiled to a reference to resource 0. */
export function isNullValue(value: TypedValue): boolean {
  return value.type === TYPE_NULL || (isReference(value) && value.data === 0);
}

export function isStringValue({ type }: TypedValue): boolean {
  return type === TYPE_STRING;
}

export function getIntegerOrNull({ type, data }: TypedValue): number | null {
  return type >= TYPE_FIRST_INTEGER && type <= TYPE_LAST_INTEGER ? data : null;
}
