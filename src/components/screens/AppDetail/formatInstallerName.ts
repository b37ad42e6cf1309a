import type { TFunction } from 'i18next';
import type { InstallSource } from '../../../domain/apps/installSource';
import { sanitizeText } from '../../../domain/text/sanitizeText';

/** For example "Google Play" or "Installed from a file". */
export function formatInstallerName(
  { kind, sourceName, initiator, installer }: InstallSource,
  t: TFunction<'apps'>,
): string {
  const packageName = sanitizeText(initiator ?? installer ?? '');
  const displayName = sourceName ?? packageName;
  if (kind === 'store') return displayName;
  return t(`installer.${kind}`, { packageName, sourceName: displayName });
}
