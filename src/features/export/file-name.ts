/** Path separators, control characters, and what Android's paths or a receiver's disk refuse. */
const UNSAFE = /[\p{Cc}\p{Cs}/\\:*?"<>|[\]{}^`]/gu;

/** File systems allow 255, and some receivers add a "(1)" of their own. */
const MOST_BYTES = 240;

/** Measured decomposed, as iOS may store it. */
const byteLength = (text: string): number => new TextEncoder().encode(text.normalize('NFD')).length;

export function wavFileName(name: string): string {
  // A leading dot would hide the file, and two would leave its folder.
  const characters = [...name.replace(UNSAFE, '_').replace(/^\.+/, '_')];
  while (byteLength(characters.join('')) > MOST_BYTES) characters.pop();
  return `${characters.join('')}.wav`;
}
