import { palettes } from './tokens';

const GROUNDS = ['page', 'card', 'panel', 'bar'];
const TINT = 0.12;

const channelsOf = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);

// As WCAG defines them.
function luminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}
function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.entries(palettes))(
  'in the %s theme, every tone reads on its own tint over every ground',
  (_, colors) => {
    const tones = Object.keys(colors).slice(Object.keys(colors).indexOf('primary'));
    const tooFaint = tones.flatMap((tone) => {
      const ink = channelsOf(colors[tone]);
      const tinted = (ground) =>
        channelsOf(colors[ground]).map((value, index) => value * (1 - TINT) + ink[index] * TINT);
      return GROUNDS.filter((ground) => contrast(ink, tinted(ground)) < 4.5).map((ground) => `${tone} on ${ground}`);
    });
    expect(tones.length).toBeGreaterThan(10);
    expect(tooFaint).toEqual([]);
  },
);
