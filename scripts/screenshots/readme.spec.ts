// Takes the README's pictures from the browser preview.
import { expect, type Page, test } from '@playwright/test';

/** Long enough for a sheet to settle, and for a playhead to get under way. */
const SETTLE_MS = 1500;

const SCENES = [
  {
    name: 'jiuchi',
    colorScheme: 'light',
    locale: 'en',
    path: '/jiuchi',
    presses: ['Horse', 'Play'],
  },
  {
    name: 'loop',
    colorScheme: 'dark',
    locale: 'en',
    path: '/projects',
    presses: ['Evening Lanterns', 'Odaiko lane', 'Play'],
  },
  {
    name: 'steps',
    colorScheme: 'light',
    locale: 'ja',
    path: '/projects',
    presses: ['宵の提灯', '太鼓のタイムライン', '再生'],
  },
  {
    name: 'free',
    colorScheme: 'dark',
    locale: 'ja',
    path: '/loop',
    presses: ['締太鼓のパート', 'フリー'],
  },
] as const;

async function press(page: Page, name: string): Promise<void> {
  const control = page.getByLabel(name, { exact: true }).filter({ visible: true });
  await expect(control).toBeEnabled();
  await control.tap();
}

for (const { name, path, presses, ...device } of SCENES) {
  test.describe(() => {
    test.use({ ...device, deviceScaleFactor: 1.5 });
    test(name, async ({ page }) => {
      await page.goto(path);
      for (const control of presses) await press(page, control);
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `docs/screenshots/${name}.png` });
    });
  });
}
