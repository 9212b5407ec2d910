import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { accompanimentsSounding, control, fingersOn, pointOn, test } from './preview';
import { decodeWav, peakOf } from '../support/wav';

const marksIn = (page, drum) => control(page, `${drum} timeline`).getByTestId(/-mark$/);

async function openExample(page) {
  await page.goto('/loop');
  await control(page, 'Projects').tap();
  await control(page, 'Evening Lanterns').tap();
}

test('a teacher records, saves, reloads and exports a loop', async ({ page }) => {
  await page.goto('/loop');
  const fingers = await fingersOn(page);
  await control(page, 'Record Taiko').tap();
  const centre = await pointOn(page.getByTestId('drum'));
  await expect(control(page, 'Stop recording')).toBeVisible();
  for (let taps = 1; taps <= 4; taps++) {
    await fingers.tap(centre);
    await expect(marksIn(page, 'Taiko')).toHaveCount(taps);
  }

  await control(page, 'Save').tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('屋台 6/8');
  await control(page.getByRole('dialog'), 'Save').tap();
  await expect(page.getByRole('alert')).toHaveText('Saved “屋台 6/8”');
  await page.reload();
  await expect(marksIn(page, 'Taiko')).toHaveCount(4);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    control(page, 'Export WAV').tap(),
  ]);
  const wav = decodeWav(readFileSync(await download.path()));
  await expect(page.getByText('屋台 6_8.wav')).toBeVisible();
  expect(wav).toMatchObject({ channels: 2, frames: 235_200 });
  expect(peakOf(wav.channel())).toBeGreaterThan(10_000);
});

test('a teacher fixes one note while the loop plays, and undoes it', async ({ page }) => {
  await openExample(page);
  await expect(marksIn(page, 'Odaiko')).toHaveCount(5);
  await control(page, 'Odaiko timeline').tap();

  await control(page, 'Ka', 'radio').tap();
  await control(page, 'Beat 2, step 2: Rest').tap();
  await expect(control(page, 'Beat 2, step 2: Ka')).toHaveText('ka');
  await control(page, 'Copy bar').tap();
  await control(page, 'To all that follow').tap();
  await control(page, 'Play').tap();
  await control(page, 'Back').tap();

  await expect.poll(() => accompanimentsSounding(page)).toBe(1);
  await expect(control(page, 'Odaiko timeline').getByTestId('ka-mark')).toHaveCount(2);
  await control(page, 'Undo Odaiko').tap();
  await expect(marksIn(page, 'Odaiko')).toHaveCount(5);
});

test('the playhead moves', async ({ page }) => {
  await openExample(page);
  const playhead = page.getByTestId('playhead').first();
  const { x: startX } = await playhead.boundingBox();

  await control(page, 'Play').tap();

  await expect.poll(async () => (await playhead.boundingBox()).x).toBeGreaterThan(startX + 50);
});

test("a double tap on Save does not land on the sheet's own buttons", async ({ page }) => {
  await page.goto('/loop');

  await control(page, 'Save').dblclick({ delay: 40 });
  await page.getByRole('textbox', { name: 'Name' }).tap();

  await expect(page.getByRole('dialog', { name: 'Save' })).toBeVisible();
});

test('a double tap on Make track makes the track', async ({ page }) => {
  await openExample(page);
  await control(page, 'Practice track').tap();
  await control(page, 'Make track').tap({ trial: true });
  const { x, y } = await pointOn(control(page, 'Make track'), -0.5);
  const download = page.waitForEvent('download');

  await page.touchscreen.tap(x, y);
  await page.touchscreen.tap(x, y);

  expect(decodeWav(readFileSync(await (await download).path())).durationMs).toBe(44_000);
});

test('on a short screen, the lane being recorded scrolls into view', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 400 });
  await page.goto('/loop');

  await control(page, 'Record Shime-daiko').tap();

  await expect(control(page, 'Shime-daiko timeline')).toBeInViewport({ ratio: 1 });
});
