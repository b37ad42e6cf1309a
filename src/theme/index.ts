export type { Theme, Tone } from './createTheme';
export { useTheme } from './ThemeProvider';
export * from './tokens';
