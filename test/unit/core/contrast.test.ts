import { createTheme } from '../../../src/theme/createTheme';
import { ACCENT_NAMES } from '../../../src/theme/palette';

const MINIMUM_CONTRAST = 4.5;

function parseColor(hexColor) {
  const [red, green, blue, alpha = 1] = hexColor
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16) / 255);
  return { channels: [red, green, blue], alpha };
}

// WCAG 2 relative luminance of `hexColor` composited over `backdropHex`.
function calculateLuminance(hexColor, backdropHex = hexColor) {
  const { channels, alpha } = parseColor(hexColor);
  const backdrop = parseColor(backdropHex).channels;
  const [red, green, blue] = channels
    .map((channel, index) => channel * alpha + backdrop[index] * (1 - alpha))
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast([text, background, backdrop]) {
  const luminances = [
    calculateLuminance(text),
    calculateLuminance(background, backdrop),
  ];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listColorPairs({ colors, tones }) {
  const pairs = [[colors.onAccent, tones.accent.fill]];
  for (const tone of Object.values(tones)) {
    for (const surface of [
      colors.background,
      colors.card,
      colors.muted,
      colors.raised,
    ]) {
      pairs.push(
        [colors.text, surface],
        [colors.secondaryText, surface],
        [tone.text, surface],
      );
      pairs.push(
        [tone.text, tone.tint, surface],
        [colors.text, tone.tint, surface],
      );
    }
    for (const gradientStop of tone.gradient) {
      pairs.push(
        [colors.onHero, gradientStop],
        [colors.onHero, colors.heroInset, gradientStop],
      );
    }
  }
  return pairs;
}

test('black on white has a contrast of 21', () => {
  expect(calculateContrast(['#000000', '#FFFFFF'])).toBeCloseTo(21);
});

describe.each(['light', 'dark'])('%s mode', mode => {
  test.each(ACCENT_NAMES)(
    'every text color holds 4.5:1 with the %s accent',
    accent => {
      const pairs = listColorPairs(createTheme(mode, accent));
      expect(
        pairs.filter(pair => calculateContrast(pair) < MINIMUM_CONTRAST),
      ).toEqual([]);
    },
  );
});
