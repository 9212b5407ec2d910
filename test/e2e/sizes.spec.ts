import { expect } from '@playwright/test';

import { test } from './preview';

const SIZES = [
  [320, 568],
  [844, 390],
  [1180, 820],
];
const PATHS = [
  '',
  'jiuchi',
  'backing',
  'video',
  'loop',
  'steps',
  'projects',
  'settings',
  'calibration',
];

/** Runs in the page. */
function faultyControls() {
  const controls = document.querySelectorAll(
    'input, [role=button], [role=tab], [role=radio], [role=switch], [role=slider]',
  );
  return [...controls]
    .filter((control) => control.checkVisibility())
    .filter((control) => {
      const { left, right, width, height } = control.getBoundingClientRect();
      const isCut = [...control.querySelectorAll('span')].some(
        (text) => text.scrollWidth > text.clientWidth + 1,
      );
      return (
        !control.ariaLabel ||
        Math.min(width, height) < 43.9 ||
        left < 0 ||
        right > innerWidth ||
        isCut
      );
    })
    .map((control) => control.ariaLabel ?? control.outerHTML);
}

for (const locale of ['en-GB', 'ja-JP']) {
  for (const [width, height] of SIZES) {
    test.describe(`at ${width} × ${height} in ${locale}`, () => {
      test.use({ locale, viewport: { width, height } });

      test('every control is named, whole and large enough for a thumb', async ({ page }) => {
        for (const path of PATHS) {
          await page.goto(`/${path}`);
          await page.getByRole('button').first().waitFor();
          expect(await page.evaluate(faultyControls), `on /${path}`).toEqual([]);
        }
      });
    });
  }
}
