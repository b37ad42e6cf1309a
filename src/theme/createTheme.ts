import {
  type AccentName,
  type ColorMode,
  FIXED_COLORS,
  type Gradient,
  type Hue,
  HUES,
  NEUTRALS,
} from './palette';

/** `accent` follows the user's choice. The status tones never change. */
export type Tone = 'accent' | 'pass' | 'warn' | 'fail' | 'unknown';

interface ToneColors {
  fill: string;
  text: string;
  /** Background for `text`. */
  tint: string;
  gradient: Gradient;
}

export interface Theme {
  mode: ColorMode;
  colors: Record<
    keyof (typeof NEUTRALS)['light'] | keyof typeof FIXED_COLORS,
    string
  >;
  tones: Record<Tone, ToneColors>;
  /** Distinct colors for the lines of one chart. */
  seriesColors: readonly string[];
}

const TINT_WEIGHT = 0.12;
const CHANNEL_OFFSETS = [1, 3, 5];

function readChannel(hexColor: string, offset: number): number {
  return parseInt(hexColor.slice(offset, offset + 2), 16);
}

// A tint is opaque so that its contrast is the same on every surface.
function mixTint(fill: string, surface: string): string {
  const channels = CHANNEL_OFFSETS.map(offset =>
    Math.round(
      readChannel(fill, offset) * TINT_WEIGHT +
        readChannel(surface, offset) * (1 - TINT_WEIGHT),
    ),
  );
  return `#${channels.map(channel => channel.toString(16).padStart(2, '0')).join('')}`;
}

export function createToneColors(hue: Hue, mode: ColorMode): ToneColors {
  const fill = mode === 'light' ? hue.base : hue.bright;
  return {
    fill,
    text: mode === 'light' ? hue.deep : hue.bright,
    tint: mixTint(fill, NEUTRALS[mode].card),
    gradient: hue.gradient,
  };
}

export function createTheme(mode: ColorMode, accent: AccentName): Theme {
  const seriesHues = [
    HUES.blue,
    HUES.rose,
    HUES.emerald,
    HUES.amber,
    HUES.violet,
    HUES.cyan,
  ];
  return {
    mode,
    colors: { ...NEUTRALS[mode], ...FIXED_COLORS },
    tones: {
      accent: createToneColors(HUES[accent], mode),
      pass: createToneColors(HUES.emerald, mode),
      warn: createToneColors(HUES.amber, mode),
      fail: createToneColors(HUES.red, mode),
      unknown: createToneColors(HUES.grey, mode),
    },
    seriesColors: seriesHues.map(hue => createToneColors(hue, mode).text),
  };
}
