export type SystemProperties = ReadonlyMap<string, string>;

const PROPERTY_LINE = /^\[([^\]\n]+)\]: \[(.*)\]\s*$/gm;

/** Parses `getprop` output. The result is empty when `text` holds no property. */
export function parseGetprop(text: string): SystemProperties {
  const properties = new Map<string, string>();
  for (const [, key = '', value = ''] of text.matchAll(PROPERTY_LINE)) {
    properties.set(key, value);
  }
  return properties;
}
