import type { Display, Resolution } from '../../domain/hardware/display';
import type {
  CategoryDefinition,
  CategorySection,
  Localization,
} from '../CategoryDefinition';
import { createRow } from '../rows';
import {
  createBooleanValue,
  createListValue,
  createNumberValue,
  createPercentValue,
  createTextValue,
  type RowValue,
} from '../values';
import { joinKnownParts } from './formatters';

const MINUTE_MS = 60_000;

// Dimensions are conventionally written without digit grouping.
function formatDimensions(width: number, height: number): string {
  return `${Math.round(width)} × ${Math.round(height)}`;
}

function formatResolution({ widthPx, heightPx }: Resolution): string {
  return formatDimensions(widthPx, heightPx);
}

function formatRefreshRate(rateHz: number): string {
  return `${rateHz} Hz`;
}

function formatDiagonal(
  { physicalSize }: Display,
  { t, formatter }: Localization,
): string | null {
  if (physicalSize === null) return null;
  return t('hardware:display.inches', {
    inches: formatter.formatNumber(physicalSize.diagonalInches, 1),
  });
}

function createTimeoutValue(
  timeoutMs: Display['screenTimeoutMs'],
  { t }: Localization,
): RowValue {
  if (timeoutMs === null) return createTextValue(null);
  if (timeoutMs === 'never')
    return createTextValue(t('hardware:display.never'));
  return timeoutMs < MINUTE_MS
    ? createNumberValue(timeoutMs / 1000, 's')
    : createNumberValue(timeoutMs / MINUTE_MS, 'min', 1);
}

function createSizeSection(
  display: Display,
  localization: Localization,
): CategorySection {
  const { t, formatter } = localization;
  const { resolution, physicalSize, aspectRatioNinths } = display;
  const aspectRatio =
    aspectRatioNinths === null
      ? null
      : `${formatter.formatNumber(aspectRatioNinths, 1)}:9`;
  const dimensions =
    physicalSize &&
    `${formatDimensions(physicalSize.widthMm, physicalSize.heightMm)} mm`;
  return {
    title: t('hardware:size'),
    rows: [
      createRow(
        t('hardware:resolution'),
        createTextValue(resolution && `${formatResolution(resolution)} px`),
      ),
      createRow(
        t('hardware:display.supportedResolutions'),
        createListValue(display.supportedResolutions?.map(formatResolution)),
      ),
      createRow(
        t('hardware:display.aspectRatio'),
        createTextValue(aspectRatio),
      ),
      createRow(
        t('hardware:display.diagonal'),
        createTextValue(formatDiagonal(display, localization)),
        {
          note: physicalSize ? t('hardware:display.diagonalNote') : undefined,
        },
      ),
      createRow(t('hardware:display.dimensions'), createTextValue(dimensions)),
    ],
  };
}

function createRefreshSection(
  display: Display,
  { t }: Localization,
): CategorySection {
  return {
    title: t('hardware:display.refreshRate'),
    isLive: display.refreshHz !== null,
    rows: [
      createRow(
        t('hardware:display.currentRate'),
        createNumberValue(display.refreshHz, 'Hz'),
      ),
      createRow(
        t('hardware:display.supportedRates'),
        createListValue(
          display.supportedRefreshRatesHz?.map(formatRefreshRate),
        ),
      ),
    ],
  };
}

function createDensitySection(
  display: Display,
  { t }: Localization,
): CategorySection {
  const { sizeDp } = display;
  return {
    title: t('hardware:display.density'),
    rows: [
      createRow(
        t('hardware:display.pixelDensity'),
        createNumberValue(display.physicalSize?.pixelsPerInch, 'ppi'),
      ),
      createRow(
        t('hardware:display.layoutDensity'),
        createNumberValue(display.dpi, 'dpi'),
      ),
      createRow(
        t('hardware:display.defaultDensity'),
        createNumberValue(display.defaultDpi, 'dpi'),
      ),
      createRow(
        t('hardware:display.layoutSize'),
        createTextValue(
          sizeDp && `${formatDimensions(sizeDp.width, sizeDp.height)} dp`,
        ),
      ),
    ],
  };
}

function createColorSection(
  display: Display,
  { t }: Localization,
): CategorySection {
  return {
    title: t('hardware:display.color'),
    rows: [
      createRow(
        t('hardware:display.hdrFormats'),
        createListValue(display.hdrFormats),
      ),
      createRow(
        t('hardware:display.hdrLuminance'),
        createNumberValue(display.hdrLuminanceNits, 'cd/m²'),
        { keywords: 'nits' },
      ),
      createRow(
        t('hardware:display.wideGamut'),
        createBooleanValue(display.isWideColorGamut),
      ),
    ],
  };
}

function createSettingsSection(
  display: Display,
  localization: Localization,
): CategorySection {
  const { t } = localization;
  return {
    title: t('hardware:display.settings'),
    rows: [
      createRow(
        t('hardware:display.fontScale'),
        createPercentValue(display.fontScalePct),
      ),
      createRow(
        t('hardware:display.adaptiveBrightness'),
        createBooleanValue(display.isAdaptiveBrightness),
      ),
      createRow(
        t('hardware:display.timeout'),
        createTimeoutValue(display.screenTimeoutMs, localization),
      ),
    ],
  };
}

export const displayCategory: CategoryDefinition<Display> = {
  id: 'display',
  icon: 'mobile-screen',
  titleKey: 'hardware:display.title',
  isLive: true,
  readData: probe => probe.getDisplay(),

  describeData(display, localization) {
    const { resolution, refreshHz, hdrFormats } = display;
    const resolutionText = resolution && formatResolution(resolution);
    const refreshText =
      refreshHz === null ? null : formatRefreshRate(refreshHz);
    const badges = [
      formatDiagonal(display, localization),
      refreshText,
      hdrFormats?.length ? 'HDR' : null,
    ];
    return {
      summary: joinKnownParts(resolutionText, refreshText),
      hero: {
        label: localization.t('hardware:resolution'),
        headline: resolutionText,
        badges: badges.filter(badge => badge !== null),
      },
      sections: [
        createSizeSection(display, localization),
        createRefreshSection(display, localization),
        createDensitySection(display, localization),
        createColorSection(display, localization),
        createSettingsSection(display, localization),
      ],
    };
  },
};
