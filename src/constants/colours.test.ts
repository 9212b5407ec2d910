import { COLOURS } from './colours';

/** Each text colour, with the grounds that it is written on. */
const GROUNDS = {
  ink: ['page', 'wash', 'surface', 'well', 'raised', 'donTint'],
  quiet: ['page', 'wash', 'surface', 'well', 'donTint'],
  don: ['page', 'surface', 'donTint'],
  onDon: ['don'],
  onNight: ['night'],
};

/** As WCAG defines it. */
function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(['light', 'dark'])('all text in the %s theme has a contrast of 4.5', (theme) => {
  const pairs = Object.entries(GROUNDS).flatMap(([text, grounds]) =>
    grounds.map((ground) => [text, ground]),
  );

  const tooFaint = pairs.filter((pair) => {
    const levels = pair.map((name) => luminance(COLOURS[theme][name]) + 0.05);
    return Math.max(...levels) / Math.min(...levels) < 4.5;
  });

  expect(tooFaint).toEqual([]);
});
