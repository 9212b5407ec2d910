import { expect } from '@playwright/test';

import { control, test } from './preview';

test('an imported song is still there to play after a reload', async ({ page }) => {
  await page.goto('/backing');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    control(page, 'Import').click(),
  ]);
  await chooser.setFiles('test/fixtures/audio/mp3-vbr.mp3');
  await expect(page.getByText('MP3 · 0:02')).toBeVisible();

  await page.reload();
  await control(page, 'Play').tap();

  await expect
    .poll(() => page.getByTestId('elapsed').textContent(), { intervals: [50] })
    .toBe('0:01');
});

test('a blocked video leads to Backing', async ({ page }) => {
  await page.goto('/video');
  await page.getByRole('textbox', { name: 'Paste a video link' }).fill('youtu.be/blocked0000');
  await control(page, 'Add').tap();

  await control(page, 'Video 1').tap();
  await control(page, 'Use local backing audio').tap();

  await expect(page.getByText('Import an audio file to practise along')).toBeVisible();
});
