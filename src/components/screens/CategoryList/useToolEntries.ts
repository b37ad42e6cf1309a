import { useTranslation } from 'react-i18next';
import { CHECK_IDS } from '../../../domain/audit/securityCheck';
import { FINDING_IDS } from '../../../domain/watch/findings/finding';
import { useLocalization } from '../../../hooks/useLocalization';
import { useProbeQuery } from '../../../hooks/useProbeQuery';
import { formatCoverage, formatHeadline } from '../../../i18n/auditText';
import { formatAppCounts } from '../../../i18n/formatAppCounts';
import { useStackNavigation } from '../../../routes/navigationHooks';
import { useAuditStore } from '../../../store/auditStore';
import { useSavedScansStore } from '../../../store/savedScansStore';
import type { ListEntry } from './categoryListModel';

function useScanSummary(): string {
  const { t, formatter } = useLocalization();
  const startedAt = useSavedScansStore(state => state.scans[0]?.startedAt);
  return startedAt === undefined
    ? t('device:tools.noScan')
    : t('device:tools.lastScan', { date: formatter.formatDate(startedAt) });
}

function useAppsSummary(): string | undefined {
  const localization = useLocalization();
  const { data: counts, isPending } = useProbeQuery({
    queryKey: ['appCounts'],
    readData: probe => probe.getAppCounts(),
  });
  if (isPending) return undefined;
  return counts
    ? formatAppCounts(counts, localization)
    : localization.t('notAvailable');
}

function useSecuritySummary(): string {
  const { t } = useTranslation('audit');
  const summary = useAuditStore(state => state.summary);
  return summary === null
    ? t('notRun.headline')
    : `${formatHeadline(t, summary)} · ${formatCoverage(t, summary)}`;
}

function useSecurityKeywords(): string {
  const { t } = useTranslation(['audit', 'watch']);
  return [
    ...CHECK_IDS.map(id => `${id} ${t(`checks.${id}.title`)}`),
    ...FINDING_IDS.map(id => `${id} ${t(`watch:findings.${id}.title`)}`),
  ].join(' ');
}

export function useToolEntries(): ListEntry[] {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const scanSummary = useScanSummary();
  const appsSummary = useAppsSummary();
  const securitySummary = useSecuritySummary();
  const securityKeywords = useSecurityKeywords();
  return [
    {
      id: 'networkScan',
      icon: 'network-wired',
      title: t('network:title'),
      summary: scanSummary,
      onPress: () => navigation.navigate('NetworkScan'),
    },
    {
      id: 'apps',
      icon: 'table-cells-large',
      title: t('tabs.Apps'),
      summary: appsSummary,
      onPress: () => navigation.navigate('Tabs', { screen: 'Apps' }),
    },
    {
      id: 'security',
      icon: 'shield-halved',
      title: t('tabs.Security'),
      summary: securitySummary,
      keywords: securityKeywords,
      onPress: () => navigation.navigate('Tabs', { screen: 'Security' }),
    },
    {
      id: 'apkExplorer',
      icon: 'folder-open',
      title: t('apk:explorer.title'),
      summary: t('device:tools.apkExplorer'),
      onPress: () => navigation.navigate('ApkExplorer'),
    },
  ];
}
