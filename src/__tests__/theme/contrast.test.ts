import { darkColors, lightColors } from '../../theme';

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  const textColors = [
    colors.text,
    colors.textMuted,
    colors.accent,
    ...Object.values(colors.genderText),
  ];
  const backgrounds = [colors.background, colors.surface, colors.surfaceVariant];

  test.each(textColors.flatMap((text) => backgrounds.map((background) => [text, background])))(
    'text %s on %s reaches 4.5:1',
    (text, background) => {
      expect(getContrast(text, background)).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(Object.values(colors.genderFill))('badge text on %s reaches 4.5:1', (fill) => {
    expect(getContrast(colors.onGenderFill, fill)).toBeGreaterThanOrEqual(4.5);
  });

  test('control outlines reach 3:1 on a card', () => {
    expect(getContrast(colors.outline, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
