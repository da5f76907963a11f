import {expect, test} from 'vitest';
import {fixedColors, palettes} from '../../src/theme/palettes';

/** Relative luminance, as WCAG 2 defines it. */
function luminance(hex: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum +
      weight *
        (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
    );
  }, 0.05);
}

function contrast(one: string, other: string) {
  const ratio = luminance(one) / luminance(other);
  return Math.max(ratio, 1 / ratio);
}

test.each(['dark', 'light'] as const)(
  'every text pair passes AA in the %s theme',
  scheme => {
    const c = {...palettes[scheme], ...fixedColors};
    const inksOnFills: [string[], string[]][] = [
      [
        [c.text, c.muted, c.accentText, c.gold, c.win],
        [c.screen, c.card, c.chip, c.accentSoft, c.goldSoft, c.winSoft],
      ],
      [[c.onAccent], [c.accent, c.chosen]],
      [[c.heroLabel], c.heroFill],
      [[c.ink], [c.white, c.caromYellow]],
    ];
    const weak = inksOnFills.flatMap(([inks, fills]) =>
      inks.flatMap(ink =>
        fills
          .filter(fill => contrast(ink, fill) < 4.5)
          .map(fill => `${ink} on ${fill}`),
      ),
    );
    expect(weak).toEqual([]);
  },
);
