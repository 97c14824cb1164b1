import { PALETTES } from '../../design/palettes';

const SURFACE_NAMES = ['background', 'card', 'inset', 'tint'];

// The relative luminance and contrast ratio of WCAG 2.
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(PALETTES))('$colorScheme palette', (palette) => {
  test.each([
    ['text', 4.5],
    ['secondary', 4.5],
    ['muted', 4.5],
    ['accent', 4.5],
    ['danger', 4.5],
    ['border', 3],
  ])('%s reaches %d:1 on every surface', (colorName, minContrast) => {
    const contrasts = SURFACE_NAMES.map((surfaceName) =>
      calculateContrast(palette[colorName], palette[surfaceName]),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(minContrast);
  });
});
