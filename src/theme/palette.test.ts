import { DARK, LIGHT } from './palette';

const TONES = ['quiet', 'gentle', 'firm', 'tooStrong'];

// Relative luminance and contrast as WCAG 2 defines them.
function luminance(color) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(color.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort(
    (a, b) => a - b,
  );
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each([
  ['light', LIGHT],
  ['dark', DARK],
])('the %s palette', (_, palette) => {
  const worstOn = (grounds, color) =>
    Math.min(...grounds.map((ground) => contrast(color, ground)));
  const pages = [palette.page, palette.raised];

  test('main text reaches 4.5:1 on every ground', () => {
    const tints = TONES.map((tone) => palette[tone].tint);
    expect(worstOn([...pages, ...tints], palette.text)).toBeGreaterThanOrEqual(
      4.5,
    );
  });

  test.each(TONES)(
    '%s text reaches 4.5:1 on the page and on its tint',
    (tone) => {
      const { text, tint } = palette[tone];
      expect(worstOn([...pages, tint], text)).toBeGreaterThanOrEqual(4.5);
    },
  );

  test('a disabled button’s label reaches 4.5:1', () => {
    expect(contrast(palette.quiet.text, palette.track)).toBeGreaterThanOrEqual(
      4.5,
    );
  });

  test.each(TONES)('the %s fill reaches 3:1 on the page', (tone) => {
    expect(worstOn(pages, palette[tone].fill)).toBeGreaterThanOrEqual(3);
  });
});
