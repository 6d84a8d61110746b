import { PALETTES } from '@/ui/theme/colors';
import { TONES } from '@/ui/theme/tones';

const WCAG_AA_CONTRAST = 4.5;
const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'primary',
  'openText',
  'closedText',
  'warningText',
];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((text) =>
    ['background', 'surface', 'surfaceVariant'].map((background) => [text, background]),
  ),
  ...Object.values(TONES).flatMap(({ foreground, background }) => [
    [foreground, background],
    ['textPrimary', background],
  ]),
  ['onPrimary', 'primary'],
  ['seaLabel', 'seaFill'],
  ['landLabel', 'landFill'],
];

function parseChannels(color) {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16) / 255);
}

function computeLuminance(color) {
  const [red, green, blue] = parseChannels(color).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first, second) {
  const luminances = [computeLuminance(first) + 0.05, computeLuminance(second) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each(Object.keys(PALETTES))('text in the %s theme meets WCAG AA', (themeName) => {
  const colors = PALETTES[themeName];
  const failingPairs = TEXT_PAIRS.filter(
    ([text, background]) => computeContrast(colors[text], colors[background]) < WCAG_AA_CONTRAST,
  );
  expect(failingPairs).toEqual([]);
});

test('no colour of the night theme has a blue component', () => {
  const colors = Object.values(PALETTES.night).flat();
  expect(colors.filter((color) => parseChannels(color)[2] > 0)).toEqual([]);
});
