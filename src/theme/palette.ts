export const ACCENT_NAMES = [
  'emerald',
  'blue',
  'violet',
  'amber',
  'rose',
  'cyan',
] as const;

export type AccentName = (typeof ACCENT_NAMES)[number];
export type ColorMode = 'light' | 'dark';
export type Gradient = readonly [start: string, end: string];

export interface Hue {
  /** Fill in light mode. */
  base: string;
  /** Text in light mode. */
  deep: string;
  /** Fill and text in dark mode. */
  bright: string;
  /** Hero card background, under white text, in both modes. */
  gradient: Gradient;
}

export const HUES = {
  emerald: {
    base: '#10B981',
    deep: '#047857',
    bright: '#34D399',
    gradient: ['#064E3B', '#047857'],
  },
  blue: {
    base: '#60A5FA',
    deep: '#1D4ED8',
    bright: '#7DB7FC',
    gradient: ['#1E3A8A', '#1D4ED8'],
  },
  violet: {
    base: '#A78BFA',
    deep: '#6D28D9',
    bright: '#B9A4FC',
    gradient: ['#4C1D95', '#6D28D9'],
  },
  amber: {
    base: '#F59E0B',
    deep: '#92400E',
    bright: '#FBBF24',
    gradient: ['#78350F', '#B45309'],
  },
  rose: {
    base: '#FB7185',
    deep: '#BE123C',
    bright: '#FC8C9C',
    gradient: ['#881337', '#BE123C'],
  },
  cyan: {
    base: '#06B6D4',
    deep: '#155E75',
    bright: '#22D3EE',
    gradient: ['#164E63', '#0E7490'],
  },
  red: {
    base: '#EF4444',
    deep: '#B91C1C',
    bright: '#F87171',
    gradient: ['#7F1D1D', '#B91C1C'],
  },
  grey: {
    base: '#6B7280',
    deep: '#4B5563',
    bright: '#9CA3AF',
    gradient: ['#1F2937', '#4B5563'],
  },
} as const satisfies Record<string, Hue>;

export const NEUTRALS = {
  light: {
    background: '#FAFAFA',
    card: '#FFFFFF',
    muted: '#F4F5F7',
    raised: '#FFFFFF',
    border: '#E5E7EB',
    outline: '#6B7280',
    text: '#111827',
    secondaryText: '#4B5563',
  },
  dark: {
    background: '#0A0E1A',
    card: '#111827',
    muted: '#171F2E',
    raised: '#1F2937',
    border: '#263042',
    outline: '#9CA3AF',
    text: '#FAFAFA',
    secondaryText: '#9CA3AF',
  },
} satisfies Record<ColorMode, Record<string, string>>;

export const FIXED_COLORS = {
  onAccent: '#0A0E1A',
  onHero: '#FFFFFF',
  heroTrack: '#FFFFFF40',
  heroInset: '#00000033',
  scrim: '#00000099',
};
