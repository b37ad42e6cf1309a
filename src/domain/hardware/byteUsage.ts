export interface ByteUsage {
  usedB: number;
  /** Greater than 0 and at least `usedB`. */
  totalB: number;
}

/** Returns null unless `totalB` and `availableB` are known and consistent. */
export function createByteUsage(
  totalB: number | null,
  availableB: number | null,
): ByteUsage | null {
  if (totalB === null || availableB === null) return null;
  if (totalB <= 0 || availableB > totalB) return null;
  return { usedB: totalB - availableB, totalB };
}
