import { expect } from '@playwright/test';

import { accompanimentsSounding, control, fingersOn, hitsHeard, pointOn, test } from './preview';

test('a learner drums with two fingers over a playing jiuchi', async ({ page }) => {
  await page.goto('/');
  await control(page, 'Jiuchi', 'tab').tap();
  await control(page, 'Horse', 'radio').tap();
  await control(page, 'Play').tap();
  await expect.poll(() => accompanimentsSounding(page)).toBe(1);

  const drum = page.getByTestId('drum');
  const fingers = await fingersOn(page);
  await fingers.tap(await pointOn(drum, -0.3), await pointOn(drum, 0.92));

  await expect.poll(() => hitsHeard(page)).toEqual(['taiko-don', 'taiko-ka']);
  expect(await accompanimentsSounding(page)).toBe(1);
});

test('a finger resting on the head blocks neither hits nor controls', async ({ page }) => {
  await page.goto('/jiuchi');
  await control(page, 'Swing', 'radio').tap();
  const drum = page.getByTestId('drum');
  const fingers = await fingersOn(page);

  await fingers.down(await pointOn(drum, -0.3));
  await fingers.tap(await pointOn(control(page, 'Increase tempo')));
  await fingers.tap(await pointOn(drum, 0.92));

  await expect(page.getByLabel('91 BPM')).toBeVisible();
  await expect.poll(() => hitsHeard(page)).toEqual(['taiko-don', 'taiko-ka']);
});

test('the beat tiles light one after another', async ({ page }) => {
  await page.goto('/jiuchi');
  await control(page, 'Play').tap();

  for (const beat of [1, 2, 3, 0]) {
    await page.waitForFunction((litBeat) => {
      const lights = [...document.querySelectorAll('[data-testid=step-light]')];
      return lights.every((light, index) => (light.style.opacity === '1') === (index === litBeat));
    }, beat);
  }

  await expect(page.getByTestId('step-light')).toHaveCount(4);
});
