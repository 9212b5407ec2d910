import { screen } from 'expo-router/testing-library';

import { wait } from './app';
import { fixture } from './fixtures';
import { drag, press, resize, slider, type } from './touches';

export async function importFile(
  { picker },
  choice = fixture('wav-list-chunk.wav', 'Tanko Bushi.wav'),
) {
  picker.choice = choice;
  await press('Import');
  await wait(600);
}

export async function seekTo(share) {
  const KNOB = 20;
  await resize(slider('Playback position'), 200 + KNOB, 44);
  drag(slider('Playback position'), { x: KNOB / 2 + 200 * share });
  await wait(0);
}

export const elapsed = () => screen.getByTestId('elapsed');

export async function addLink(text = 'https://youtu.be/aaaaaaaaaaa') {
  await type('Paste a video link', text);
  await press('Add');
  await wait(300);
}

export async function playVideo(name = 'Video 1') {
  await press(name);
  // First its player gets ready, and then it answers the request to play.
  await wait(300);
  await wait(50);
}
