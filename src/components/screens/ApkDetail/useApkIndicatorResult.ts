import type { ApkFile } from '../../../domain/apk/readApkFile';
import {
  type IndicatorMatch,
  matchIndicators,
} from '../../../domain/watch/indicators/matchIndicators';
import { useIndicators } from '../../../hooks/useIndicators';

interface ApkIndicatorResult {
  hasList: boolean;
  match: IndicatorMatch | null;
}

/** Matches an APK against the stalkerware list. `null` while the list loads. */
export function useApkIndicatorResult({
  apk,
}: ApkFile): ApkIndicatorResult | null {
  const index = useIndicators().data?.index;
  if (index === undefined) return null;
  const sha1s = apk.signing.signers.map(signer => signer.sha1);
  return {
    hasList: index.stalkerwareList !== null,
    match: matchIndicators(index, apk.packageName, sha1s),
  };
}
