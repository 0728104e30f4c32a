import { type ColorName, type ColorScheme, createTheme, palettes } from './theme';

type ColorPair = [foreground: ColorName, background: ColorName];

function createPairs(foregrounds: ColorName[], backgrounds: ColorName[]): ColorPair[] {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): ColorPair => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...createPairs(
    ['text', 'textSecondary', 'accent', 'paid', 'error'],
    [
      'background',
      'surface',
      'surfaceMuted',
      'track',
      'accentSurface',
      'paidSurface',
      'errorSurface',
    ],
  ),
  ...createPairs(
    ['onPrimary', 'onPrimarySecondary'],
    ['primary', 'charcuterie', 'paper', 'cheeseTile', 'charcuterieTile'],
  ),
  ...createPairs(['paper', 'primary'], ['ink', 'toast', 'tabBar']),
  ...createPairs(['ink'], ['paper']),
  ...createPairs(['onTabBar'], ['tabBar']),
  ...createPairs(['onPaid'], ['paid']),
  ...createPairs(['onError'], ['error']),
];

const CONTROL_PAIRS = createPairs(['fieldBorder'], ['background', 'surface', 'surfaceMuted']);

function calculateLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function calculateContrast(foreground: string, background: string): number {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each<ColorScheme>(['light', 'dark'])('%s palette', (colorScheme) => {
  const colors = palettes[colorScheme];

  it.each(TEXT_PAIRS)(
    'has a text contrast of at least 4.5 for %s on %s',
    (foreground, background) => {
      expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(CONTROL_PAIRS)('has a contrast of at least 3 for %s on %s', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });
});

describe('createTheme', () => {
  it.each([
    [false, { textScale: 1, targetSize: 44 }],
    [true, { textScale: 1.25, targetSize: 56 }],
  ])('with hasLargeControls %s returns %j', (hasLargeControls, expectedSizes) => {
    const theme = createTheme({
      colorScheme: 'light',
      hasLargeControls,
      hapticsEnabled: true,
      isMotionReduced: false,
    });

    expect(theme).toMatchObject(expectedSizes);
  });
});
