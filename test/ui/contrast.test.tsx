import { DARK_COLORS, FILLS, LIGHT_COLORS } from '../../src/themes/theme';

const WCAG_AA_CONTRAST = 4.5;
const TEXT_COLORS = [
  'text',
  'secondaryText',
  'accentText',
  'errorText',
] as const;
const SURFACE_COLORS = [
  'background',
  'bottomBar',
  'card',
  'dialog',
  'input',
] as const;

function getLuminance(hexColor: string) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map(channel => channel / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors: [string, string]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', DARK_COLORS],
  ['light', LIGHT_COLORS],
])('in the %s theme', (_name, colors) => {
  test.each(TEXT_COLORS)('%s meets WCAG AA on every surface', textColor => {
    const contrasts = SURFACE_COLORS.map(surface =>
      getContrast(colors[textColor], colors[surface]),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST);
  });
});

test.each(Object.entries(FILLS))(
  'the text on the %s fill meets WCAG AA',
  (_name, fill) => {
    expect(getContrast(fill.text, fill.background)).toBeGreaterThanOrEqual(
      WCAG_AA_CONTRAST,
    );
  },
);
