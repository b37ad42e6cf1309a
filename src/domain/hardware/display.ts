import type {
  RawDisplay,
  RawDisplayMode,
} from '../../probe/schemas/hardware/display';
import { getValueOrNull } from '../facts';
import { listDistinct } from './collections';
import { decodeConstant } from './factValues';

export interface Resolution {
  widthPx: number;
  heightPx: number;
}

interface PhysicalSize {
  diagonalInches: number;
  widthMm: number;
  heightMm: number;
  pixelsPerInch: number;
}

export interface Display {
  resolution: Resolution | null;
  supportedResolutions: Resolution[] | null;
  /** The long side of the aspect ratio when the short side is 9. */
  aspectRatioNinths: number | null;
  physicalSize: PhysicalSize | null;
  /** Follows the user's display size setting. */
  dpi: number | null;
  defaultDpi: number | null;
  sizeDp: { width: number; height: number } | null;
  refreshHz: number | null;
  supportedRefreshRatesHz: number[] | null;
  hdrFormats: string[] | null;
  hdrLuminanceNits: number | null;
  isWideColorGamut: boolean | null;
  fontScalePct: number | null;
  isAdaptiveBrightness: boolean | null;
  screenTimeoutMs: number | 'never' | null;
}

const HDR_FORMATS: Partial<Record<number, string>> = {
  1: 'Dolby Vision',
  2: 'HDR10',
  3: 'HLG',
  4: 'HDR10+',
};
const IS_ADAPTIVE_BY_BRIGHTNESS_MODE = { 0: false, 1: true };
const BASELINE_DPI = 160;
const MM_PER_INCH = 25.4;
/** `Integer.MAX_VALUE`, which settings apps store for "Never". */
const DISABLED_TIMEOUT_MS = 2 ** 31 - 1;
const MAX_AXIS_DPI_RATIO = 1.1;
const MAX_DENSITY_DPI_RATIO = 1.5;

function calculateRatio(first: number, second: number): number {
  return Math.max(first, second) / Math.min(first, second);
}

function isPortrait({ widthPx, heightPx }: Resolution): boolean {
  return widthPx < heightPx;
}

/** Returns the rendered size in the orientation of the display mode. */
function getLogicalSize(display: RawDisplay): Resolution | null {
  const mode = getValueOrNull(display.mode);
  const size = getValueOrNull(display.logicalSize);
  if (mode === null || size === null) return size;
  return isPortrait(size) === isPortrait(mode)
    ? size
    : { widthPx: size.heightPx, heightPx: size.widthPx };
}

/** Returns null for the placeholder `xdpi` and `ydpi` of some vendors. */
function calculatePhysicalSize(display: RawDisplay): PhysicalSize | null {
  const mode = getValueOrNull(display.mode);
  const xDpi = getValueOrNull(display.xDpi);
  const yDpi = getValueOrNull(display.yDpi);
  const defaultDpi = getValueOrNull(display.defaultDensityDpi);
  if (!mode || !xDpi || !yDpi || !defaultDpi) return null;
  if (calculateRatio(xDpi, yDpi) > MAX_AXIS_DPI_RATIO) return null;
  if (calculateRatio(xDpi, defaultDpi) > MAX_DENSITY_DPI_RATIO) return null;
  // Under a resolution override, `xdpi` may count rendered or panel pixels.
  const logicalSize = getLogicalSize(display);
  if (logicalSize !== null && logicalSize.widthPx !== mode.widthPx) return null;
  const widthInches = mode.widthPx / xDpi;
  const heightInches = mode.heightPx / yDpi;
  const diagonalInches = Math.hypot(widthInches, heightInches);
  return {
    diagonalInches,
    widthMm: widthInches * MM_PER_INCH,
    heightMm: heightInches * MM_PER_INCH,
    pixelsPerInch: Math.hypot(mode.widthPx, mode.heightPx) / diagonalInches,
  };
}

function listResolutions(modes: readonly RawDisplayMode[]): Resolution[] {
  const resolutions = new Map(
    modes.map(({ widthPx, heightPx }) => [
      `${widthPx}x${heightPx}`,
      { widthPx, heightPx },
    ]),
  );
  return [...resolutions.values()].sort(
    (left, right) => left.widthPx - right.widthPx,
  );
}

// Panels report rates such as 60.000004 and 119.99.
function listRefreshRates(modes: readonly RawDisplayMode[]): number[] {
  const ratesHz = listDistinct(modes.map(mode => Math.round(mode.refreshHz)));
  return ratesHz.sort((left, right) => left - right);
}

function listHdrFormats(hdrTypes: readonly number[]): string[] {
  // -1 is HDR_TYPE_INVALID.
  return listDistinct(hdrTypes)
    .filter(hdrType => hdrType > 0)
    .map(hdrType => HDR_FORMATS[hdrType] ?? `HDR (${hdrType})`);
}

export function createDisplay(display: RawDisplay): Display {
  const mode = getValueOrNull(display.mode);
  const modes = getValueOrNull(display.supportedModes);
  const logicalSize = getLogicalSize(display);
  const dpi = getValueOrNull(display.densityDpi);
  const hdrTypes = getValueOrNull(display.hdrTypes);
  const hdrFormats = hdrTypes && listHdrFormats(hdrTypes);
  const fontScale = getValueOrNull(display.fontScale);
  const timeoutMs = getValueOrNull(display.screenTimeoutMs);
  return {
    resolution: mode && { widthPx: mode.widthPx, heightPx: mode.heightPx },
    supportedResolutions: modes && listResolutions(modes),
    aspectRatioNinths: mode && 9 * calculateRatio(mode.widthPx, mode.heightPx),
    physicalSize: calculatePhysicalSize(display),
    dpi,
    defaultDpi: getValueOrNull(display.defaultDensityDpi),
    sizeDp:
      logicalSize === null || dpi === null
        ? null
        : {
            width: (logicalSize.widthPx * BASELINE_DPI) / dpi,
            height: (logicalSize.heightPx * BASELINE_DPI) / dpi,
          },
    refreshHz: mode && Math.round(mode.refreshHz),
    supportedRefreshRatesHz: modes && listRefreshRates(modes),
    hdrFormats,
    // Android reports a default luminance for displays without HDR.
    hdrLuminanceNits: hdrFormats?.length
      ? getValueOrNull(display.maxLuminanceNits)
      : null,
    isWideColorGamut: getValueOrNull(display.isWideColorGamut),
    fontScalePct: fontScale && 100 * fontScale,
    isAdaptiveBrightness: decodeConstant(
      display.brightnessMode,
      IS_ADAPTIVE_BY_BRIGHTNESS_MODE,
    ),
    screenTimeoutMs: timeoutMs === DISABLED_TIMEOUT_MS ? 'never' : timeoutMs,
  };
}
