import { formatDay, formatDuration } from './format';

test.each([
  [0, '0:00'],
  [59_999, '0:59'],
  [222_000, '3:42'],
  [3_787_000, '1:03:07'],
])('%i ms reads %s', (ms, text) => {
  expect(formatDuration(ms)).toBe(text);
});

test.each([
  ['2027-01-02T12:00:00', 'en', 'Jan 2'],
  ['2027-01-02T12:00:00', 'ja', '1月2日'],
  ['2026-08-15T12:00:00', 'ja', '2026年8月15日'],
])('%s in %s reads %s', (dateTime, language, text) => {
  expect(formatDay(dateTime, language)).toBe(text);
});
