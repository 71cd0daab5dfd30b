import { BUNDLED_MARKETS } from '../../../src/constants/contracts';
import { DARK_PALETTE, LIGHT_PALETTE, MARKET_COLORS } from '../../../src/constants/palette';

/** WCAG 2 relative luminance. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(colorPair) {
  const luminances = colorPair.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('%s palette', (_name, palette) => {
  test('text has a contrast of 4.5', () => {
    const colorPairs = [
      [palette.text, palette.page],
      [palette.secondaryText, palette.page],
      [palette.placeholderText, palette.surface],
      ...Object.values(palette.tones).flatMap((tone) => [
        [tone.onContainer, tone.container],
        [tone.accent, palette.surface],
        [palette.onAccent, tone.accent],
      ]),
    ];
    expect(colorPairs.filter((pair) => calculateContrast(pair) < 4.5)).toEqual([]);
  });

  test('every market colour has a contrast of 3', () => {
    const colorPairs = BUNDLED_MARKETS.map(({ name }) => [MARKET_COLORS[name], palette.surface]);
    expect(colorPairs.filter((pair) => calculateContrast(pair) < 3)).toEqual([]);
  });
});
