import { type Grant, GRANT_DEFINITIONS, type Power, POWERS } from './powers';

/** Bit N of a mask stands for `POWERS[N]`. */
export const BIT_BY_POWER = Object.fromEntries(
  POWERS.map((power, bitIndex) => [power, 1 << bitIndex]),
) as Record<Power, number>;

export function encodePowerMask(grants: readonly Grant[]): number {
  let mask = 0;
  for (const grant of grants) {
    mask |= BIT_BY_POWER[GRANT_DEFINITIONS[grant].power];
  }
  return mask;
}

export function decodePowerMask(mask: number): Power[] {
  return POWERS.filter(power => (mask & BIT_BY_POWER[power]) !== 0);
}
