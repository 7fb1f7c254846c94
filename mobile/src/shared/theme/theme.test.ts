import { describe, expect, test } from 'vitest';
import { darkTheme, lightTheme } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const luminances = [foreground, background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors, tones }) => {
  const surfaces = [colors.canvas, colors.card];
  const tints = Object.values(tones).map((tone) => tone.fill);
  const pairWith = (foreground, backgrounds) => backgrounds.map((color) => [foreground, color]);

  test.each([
    ...pairWith(colors.text, [...surfaces, ...tints]),
    ...pairWith(colors.textOnTint, [...surfaces, ...tints]),
    ...pairWith(colors.textSecondary, surfaces),
    ...pairWith(colors.brandText, tints),
    ...pairWith(colors.onBrand, [
      colors.brand,
      colors.brandPressed,
      colors.alert,
      colors.alertPressed,
    ]),
    ...Object.values(tones).flatMap((tone) => pairWith(tone.text, [...surfaces, tone.fill])),
    ...pairWith(colors.onBrandSecondary, [colors.brand, colors.brandGradientEnd]),
    [colors.onInverse, colors.inverse],
  ])('text %s on %s meets WCAG AA', (foreground, background) => {
    expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each([
    [colors.accent, colors.brand],
    [colors.star, colors.card],
    [colors.alert, colors.card],
    [colors.borderStrong, colors.card],
  ])('large figure or graphic %s on %s meets WCAG AA', (foreground, background) => {
    expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});
