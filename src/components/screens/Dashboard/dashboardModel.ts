import type { Localization } from '../../../categories/CategoryDefinition';
import { formatDeviceName } from '../../../categories/hardware/formatters';
import { CPU_HISTORY_SPAN_MS } from '../../../domain/dashboard/cpuHistory';
import type { OsSummary } from '../../../domain/hardware/os';
import { sanitizeText } from '../../../domain/text/sanitizeText';
import type { CpuHistory } from '../../../hooks/useCpuHistory';
import type {
  ChartPoint,
  AxisRange,
} from '../../common/LineChart/lineChartModel';

const MAX_HEADER_TEXT_LENGTH = 40;

interface DashboardHeader {
  title: string;
  caption?: string;
}

export function describeHeader(
  os: OsSummary | undefined,
  { t, formatter }: Localization,
): DashboardHeader {
  if (os === undefined) return { title: t('tabs.Dashboard') };
  const details: string[] = [];
  if (os.release !== null) {
    details.push(`Android ${sanitizeText(os.release, MAX_HEADER_TEXT_LENGTH)}`);
  }
  if (os.uptimeMs !== null) {
    details.push(
      t('dashboard:uptime', {
        duration: formatter.formatDuration(os.uptimeMs),
      }),
    );
  }
  return {
    title: sanitizeText(
      formatDeviceName(os) ?? t('tabs.Dashboard'),
      MAX_HEADER_TEXT_LENGTH,
    ),
    caption: details.length === 0 ? undefined : details.join(' · '),
  };
}

interface CpuCardContent {
  label: string;
  figure: string | null;
  /** `null` if the span holds no reading. */
  chart: {
    points: ChartPoint[];
    xRange: AxisRange;
    spokenValue: string;
  } | null;
}

export function describeCpuHistory(
  { latestUsage, samples }: CpuHistory,
  { t, formatter }: Localization,
): CpuCardContent {
  const label = t(
    latestUsage?.isEstimate ? 'dashboard:cpu.estimate' : 'settings:cards.cpu',
  );
  const figure =
    latestUsage === null ? null : formatter.formatPercent(latestUsage.usagePct);
  const percents = samples
    .map(sample => sample.usagePct)
    .filter(percent => percent !== null);
  const endTimeMs = samples[samples.length - 1]?.timeMs;
  if (percents.length === 0 || endTimeMs === undefined)
    return { label, figure, chart: null };
  return {
    label,
    figure,
    chart: {
      points: samples.map(({ timeMs, usagePct }) => ({
        x: timeMs,
        y: usagePct,
      })),
      xRange: [endTimeMs - CPU_HISTORY_SPAN_MS, endTimeMs],
      spokenValue: t('dashboard:cpu.spokenChart', {
        minimum: formatter.formatPercent(Math.min(...percents)),
        maximum: formatter.formatPercent(Math.max(...percents)),
      }),
    },
  };
}
