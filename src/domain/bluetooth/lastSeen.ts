/** Milliseconds since the epoch, by Bluetooth address. */
export type LastSeenTimes = Record<string, number>;

export const MAX_LAST_SEEN_ENTRIES = 200;

// Limits storage writes to one a minute while the screen refreshes every second.
const RESOLUTION_MS = 60_000;

/** Returns `times` itself if no entry changes. The oldest entries are evicted. */
export function updateLastSeenTimes(
  times: LastSeenTimes,
  connectedAddresses: readonly string[],
  now: number,
): LastSeenTimes {
  const seenAt = now - (now % RESOLUTION_MS);
  if (connectedAddresses.every(address => times[address] === seenAt)) {
    return times;
  }
  const previousEntries = Object.entries(times)
    .filter(([address]) => !connectedAddresses.includes(address))
    .sort(([, leftTime], [, rightTime]) => rightTime - leftTime);
  const currentEntries = connectedAddresses.map(address => [address, seenAt]);
  return Object.fromEntries(
    [...currentEntries, ...previousEntries].slice(0, MAX_LAST_SEEN_ENTRIES),
  );
}
