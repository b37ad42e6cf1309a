/** Returns the distinct non-null `values` in order of first occurrence. */
export function listDistinct<Value>(
  values: readonly (Value | null | undefined)[],
): Value[] {
  return [...new Set(values)].filter(
    value => value !== null && value !== undefined,
  );
}

export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
