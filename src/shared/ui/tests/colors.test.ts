import colors from '../theme/colors.json';

type Token = keyof typeof colors.light;

const TONES = [
  'info',
  'success',
  'warning',
  'destructive',
  'violet',
  'teal',
] as const;
const TEXT_TOKENS = ['foreground', 'muted-foreground', ...TONES] as const;
const TOKEN_PAIRS: [Token, Token][] = [
  ['primary-foreground', 'primary'],
  ['foreground', 'muted'],
  ['muted-foreground', 'muted'],
  ['info', 'muted'],
  ...TONES.map((tone): [Token, Token] => [tone, `${tone}-surface`]),
  ...TEXT_TOKENS.flatMap((text): [Token, Token][] => [
    [text, 'background'],
    [text, 'card'],
  ]),
];

function getRelativeLuminance(hex: string) {
  const [red, green, blue] = [...Buffer.from(hex.slice(1), 'hex')]
    .map(byte => byte / 255)
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: string, second: string) {
  const luminances = [first, second].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('both palettes define the same tokens', () => {
  expect(Object.keys(colors.dark)).toEqual(Object.keys(colors.light));
});

describe.each(['light', 'dark'] as const)('%s palette', scheme => {
  test.each(TOKEN_PAIRS)('%s on %s has a contrast of 4.5', (text, surface) => {
    expect(
      getContrastRatio(colors[scheme][text], colors[scheme][surface]),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
