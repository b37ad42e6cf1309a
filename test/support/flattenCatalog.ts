/** Lists each string of a translation catalog as `[dottedKey, text]`. */
export function flattenCatalog(
  catalog: object,
  keyPrefix = '',
): [string, string][] {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : flattenCatalog(value, `${keyPrefix}${key}.`),
  );
}
