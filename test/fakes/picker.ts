import { sleep } from './latency';

/**
 * Set `choice` to what the user will pick: `{ name, bytes }`, and a `size` if it is to be
 * misstated.
 */
export function createFakePicker() {
  let isOpen = false;
  let picks = 0;
  const picker = {
    choice: null,
    temporaryCopies: new Map(),
    async pickAudio() {
      if (isOpen) throw new Error('Another picker is open');
      isOpen = true;
      await sleep(20);
      isOpen = false;
      if (!picker.choice) return null;
      const { name, bytes, size = bytes.length } = picker.choice;
      const uri = `file:///inbox/${++picks}`;
      picker.temporaryCopies.set(uri, bytes);
      return { uri, name, size, release: () => picker.temporaryCopies.delete(uri) };
    },
  };
  return picker;
}
