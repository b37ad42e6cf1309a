import type { InstalledApp } from '../../apps/installedApp';
import { listSignerSha1s } from '../../apps/signers';
import { isRealSystemApp } from '../isRealSystemApp';
import {
  type IndicatorIndex,
  type IndicatorMatch,
  matchIndicators,
} from './matchIndicators';

/**
 * Stalkerware copies the names of system packages and uses leaked platform keys,
 * so neither its name nor one of `platformSha1s` counts against a system app.
 */
export function matchInstalledApp(
  index: IndicatorIndex,
  app: InstalledApp,
  platformSha1s: readonly string[],
): IndicatorMatch | null {
  const sha1s = listSignerSha1s(app);
  if (!isRealSystemApp(app)) {
    return matchIndicators(index, app.packageName, sha1s);
  }
  const ownSha1s = sha1s.filter(sha1 => !platformSha1s.includes(sha1));
  const match = matchIndicators(index, app.packageName, ownSha1s);
  return match?.matchedBy === 'name' ? null : match;
}
