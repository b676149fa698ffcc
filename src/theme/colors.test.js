import {DARK_COLORS, LIGHT_COLORS} from './colors';

const TEXT_PAIRS = [
  ...['text', 'secondary', 'muted', 'info', 'danger', 'success'].flatMap(text =>
    ['background', 'surface', 'input'].map(background => [text, background]),
  ),
  ...['neutral', 'success', 'warning', 'danger', 'info'].map(tone => [
    tone,
    `${tone}Tint`,
  ]),
  ...['onHeader', 'onHeaderMuted', 'headerError'].map(text => [
    text,
    'headerEnd',
  ]),
  ...['text', 'secondary', 'info'].map(text => [text, 'toast']),
  ['onPrimary', 'primary'],
  ['onBadge', 'badge'],
  ['onBadge', 'dangerButton'],
  ['muted', 'currentStep'],
];

/** The relative luminance of WCAG 2. */
const computeLuminance = color => {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const computeContrast = (...colors) => {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('gives every %s text pair a contrast of 4.5', (scheme, colors) => {
  expect(
    TEXT_PAIRS.filter(
      ([text, background]) =>
        computeContrast(colors[text], colors[background]) < 4.5,
    ),
  ).toEqual([]);
});
