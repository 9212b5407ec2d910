import { screen } from 'expo-router/testing-library';

import { openApp, wait } from '../support/app';
import { BAR_MS, marksIn, openEditor, recordTake, startTake } from '../support/loop';
import { don, ka, loopOf } from '../support/stored';
import { press } from '../support/touches';
import { decodeWav, largestDifference } from '../support/wav';

describe('check 1: a fresh install', () => {
  test('lists the Draft and two examples', async () => {
    await openApp('/loop');

    await press('Projects');

    const rows = screen.getAllByRole('button', { name: /^More actions/ });
    expect(rows.map((row) => row.props['aria-label'])).toEqual([
      'More actions for Draft',
      'More actions for Evening Lanterns',
      'More actions for Mountain Gallop',
    ]);
  });

  test.each(['Evening Lanterns', 'Mountain Gallop'])('opens %s for editing', async (name) => {
    await openApp('/loop');
    await press('Projects');

    await press(name);
    await press('Mute Taiko', 'switch');

    expect(screen.getByText(name)).toBeOnTheScreen();
    expect(marksIn('Taiko')).not.toHaveLength(0);
    expect(screen.getByText('Edited · draft kept')).toBeOnTheScreen();
  });
});

describe('check 8: recording two bars', () => {
  test('counts in from 4 to 1', async () => {
    await openEditor();
    await press('Record Taiko');
    await wait(100);

    for (const count of ['4', '3', '2', '1']) {
      expect(screen.getByTestId('count-in')).toHaveTextContent(count);
      await wait(500);
    }
    expect(screen.queryByTestId('count-in')).toBeNull();
  });

  test('stops at the end of the second bar', async () => {
    const app = await openEditor();
    await startTake([]);

    await wait(3 * BAR_MS - 50);
    expect(app.state().playback.state).toBe('recording');
    await wait(100);

    expect(app.state().playback.state).toBe('idle');
  });

  test('leaves a mark for each of four taps', async () => {
    await openEditor();

    await recordTake([0, 1000, 2000, 3000]);

    expect(marksIn('Taiko')).toHaveLength(4);
  });
});

test('check 9: Undo after a re-recording brings the four marks back', async () => {
  await openEditor();
  await recordTake([0, 1000, 2000, 3000]);
  await recordTake([500, 1500]);
  expect(marksIn('Taiko')).toHaveLength(2);

  await press('Undo Taiko');

  expect(marksIn('Taiko')).toHaveLength(4);
});

test('check 10: an export holds the backing and the unmuted tracks, and nothing else', async () => {
  const parts = { taiko: [don(120, 0.4)], odaiko: [don(600)], shime: [ka(2040)] };
  const { sharing, sounds } = await openEditor(
    loopOf({ ...parts, backing: 'matsuri', backingVolume: 0.2 }),
  );
  await press('Mute Odaiko', 'switch');

  await press('Export WAV');

  const expected = new Float64Array(176_400);
  async function expectStroke(sound, sixteenth, gain) {
    const samples = decodeWav(await sounds.bytes(sound)).channel();
    const start = Math.round((sixteenth * expected.length) / 32);
    samples.forEach(
      (sample, frame) => (expected[(start + frame) % expected.length] += sample * gain),
    );
  }
  await expectStroke('taiko-don', 1, 0.4 * 0.8);
  await expectStroke('shime-ka', 17, 0.8);
  for (const [sixteenth, step] of [...'X.xxx.X.'.repeat(4)].entries()) {
    await expectStroke('shime-don', sixteenth, 0.2 * { X: 1, x: 0.6, '.': 0 }[step]);
  }
  expect(largestDifference(sharing.shared[0].channel(), expected)).toBeLessThanOrEqual(1);
});
