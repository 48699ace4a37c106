import { describe, expect, test } from 'vitest';

import { DARK, FIXED, LIGHT } from '@/shared/constants/theme';

// WCAG 2.2, "relative luminance" and "contrast ratio".
function luminance(hex: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function contrast(one: string, other: string): number {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter! + 0.05) / (darker! + 0.05);
}

const tooFaint = (inks: string[], grounds: readonly string[], least = 4.5) =>
  inks.flatMap((ink) => grounds.filter((ground) => !(contrast(ink, ground) >= least)).map((ground) => `${ink} on ${ground}`));

test('the measure agrees with known ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(tooFaint(['#767676', '#777777'], ['#FFFFFF'])).toEqual(['#777777 on #FFFFFF']);
});

describe.each([LIGHT, DARK])('the $appearance appearance', ({ color, hues, tones }) => {
  const tints = [...Object.values(hues), ...Object.values(tones)];
  const grounds = [color.surface, ...Object.values(hues).map((hue) => hue.page)];

  test('text and every ink can be read on cards and pages', () => {
    expect(tooFaint([color.text, color.secondary, ...tints.map((tint) => tint.ink)], grounds)).toEqual([]);
  });

  test('a soft fill carries its own ink and plain text', () => {
    expect(tints.flatMap(({ ink, soft }) => tooFaint([ink, color.text, color.secondary], [soft]))).toEqual([]);
  });

  test('headers, main buttons and toasts carry white', () => {
    expect(Object.values(hues).flatMap((hue) => tooFaint([FIXED.white], hue.gradient))).toEqual([]);
    expect(tooFaint([FIXED.white, FIXED.link], [color.toast])).toEqual([]);
  });

  test('fields show their edge and placeholder, and disabled buttons their label', () => {
    expect(tooFaint([color.outline], [color.surface], 3)).toEqual([]);
    expect(tooFaint([color.placeholder], [color.surface])).toEqual([]);
    expect(tooFaint([color.secondary], [color.hairline])).toEqual([]);
  });
});
