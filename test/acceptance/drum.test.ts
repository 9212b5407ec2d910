import { openApp, wait } from '../support/app';
import { button, CENTRE, EDGE, press, strike } from '../support/touches';

test('check 2: the centre plays Don and the edge plays Ka', async () => {
  const { audio } = await openApp();

  strike(CENTRE);
  await wait(200);
  strike(EDGE);
  await wait(200);

  expect(audio.heard.map(({ uri }) => uri)).toEqual(['asset:taiko-don', 'asset:taiko-ka']);
});

test('check 3: two taps on the drum name give the Shime-daiko', async () => {
  const { audio } = await openApp();

  await press('Taiko');
  await press('Odaiko');
  strike(CENTRE);
  await wait(400);

  expect(button('Shime-daiko')).toBeOnTheScreen();
  expect(audio.heard.map(({ uri }) => uri)).toEqual(['asset:shime-don']);
});
