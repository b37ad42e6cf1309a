import type { Localization } from '../categories/CategoryDefinition';
import type { AppCounts } from '../domain/apps/appList';

export function formatAppCounts(
  counts: AppCounts,
  { t, formatter }: Localization,
): string {
  const text = t('dashboard:appCounts', {
    userCount: formatter.formatNumber(counts.userCount),
    systemCount: formatter.formatNumber(counts.systemCount),
  });
  return counts.isFull ? text : `${text} · ${t('dashboard:appListIncomplete')}`;
}
