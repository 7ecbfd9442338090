import { describe, expect, test } from 'vitest';
import { PALETTES } from './tokens';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const pairs = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));
const ACCENTS = ['plum', 'good', 'caution', 'bad'];
const SURFACES = ['canvas', 'raised', 'well', 'block'];

const TEXT_PAIRS = [
  ...pairs(['fg', 'fg-soft', 'fg-faint', ...ACCENTS], SURFACES),
  ...pairs(['fg', 'fg-soft'], ['dawn-a', 'dawn-b', 'sand', ...ACCENTS.map((accent) => `${accent}-wash`)]),
  ...ACCENTS.map((accent) => [accent, `${accent}-wash`]),
  ['on-solid', 'solid'],
  ['canvas', 'plum'],
];

describe.each(Object.entries(PALETTES))('the %s palette', (_, palette) => {
  const below = (least, list) =>
    list.filter(([ink, ground]) => contrast(palette[ink], palette[ground]) < least);

  test('keeps text at 4.5:1 on every ground it is written on', () => {
    expect(below(4.5, TEXT_PAIRS)).toEqual([]);
  });

  test('keeps the edges of controls at 3:1', () => {
    expect(below(3, pairs(['edge'], SURFACES))).toEqual([]);
  });
});
