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

export interface ToneColors {
  fill: string;
  text: string;
  /** Translucent background for `text`. */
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

const TINT_ALPHA_HEX = '1F';

export function createToneColors(hue: Hue, mode: ColorMode): ToneColors {
  const fill = mode === 'light' ? hue.base : hue.bright;
  return {
    fill,
    text: mode === 'light' ? hue.deep : hue.bright,
    tint: `${fill}${TINT_ALPHA_HEX}`,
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
