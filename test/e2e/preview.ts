import { test as base, expect } from '@playwright/test';

/** A page that notes each sound that it starts, and fails its test on any uncaught error. */
export const test = base.extend({
  page: async ({ page }, run) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await page.addInitScript(() => {
      window.started = [];
      const { play } = HTMLMediaElement.prototype;
      HTMLMediaElement.prototype.play = function () {
        window.started.push({ element: this, source: this.src });
        return play.call(this);
      };
    });
    await run(page);
    expect(errors).toEqual([]);
  },
});

export const control = (page, name, role = 'button') => page.getByRole(role, { name, exact: true });

/** The drum samples started so far, such as `taiko-don`. */
export async function hitsHeard(page) {
  const sources = await page.evaluate(() => window.started.map(({ source }) => source));
  return sources.flatMap((source) => source.match(/(taiko|odaiko|shime)-(don|ka)/)?.[0] ?? []);
}

export const accompanimentsSounding = (page) =>
  page.evaluate(() => {
    const elements = new Set(window.started.map(({ element }) => element));
    return [...elements].filter(({ src, paused }) => src.startsWith('blob:') && !paused).length;
  });

/** A point on an element, at a share of the way from its centre to its right edge. */
export async function pointOn(locator, share = 0) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + (width / 2) * (1 + share), y: y + height / 2 };
}

/** Real multi-touch, which Playwright's own touchscreen lacks. */
export async function fingersOn(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let nextId = 0;
  let resting = [];
  const fingers = {
    /** Returns the function that lifts these fingers again. */
    async down(...points) {
      const landed = points.map((point) => ({ ...point, id: nextId++ }));
      resting = [...resting, ...landed];
      await send('touchStart', resting);
      return async () => {
        resting = resting.filter((finger) => !landed.includes(finger));
        await send('touchEnd', landed);
      };
    },
    async tap(...points) {
      const lift = await fingers.down(...points);
      await lift();
    },
  };
  return fingers;
}
