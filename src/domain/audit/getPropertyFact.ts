import { type Fact, isKnown } from '../facts';
import type { SystemProperties } from '../system/getprop';

/** An empty property is absent, as it is for Android's own readers. */
export function getPropertyFact(
  properties: Fact<SystemProperties>,
  key: string,
): Fact<string> {
  if (!isKnown(properties)) return properties;
  const value = properties.value.get(key);
  return value ? { value } : { missing: 'absent' };
}
