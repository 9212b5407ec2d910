export const LONGEST_NAME = 60;

/** As it is stored: composed, on one line, and trimmed of every kind of space, zero-width too. */
export function tidyName(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\r\n\t]+/g, ' ')
    .replaceAll('\u200b', '')
    .trim();
}

/** Counted in code points, so an emoji is one character. */
export function nameProblem(text: string): 'nameEmpty' | 'nameTooLong' | null {
  const { length } = [...tidyName(text)];
  if (length === 0) return 'nameEmpty';
  return length > LONGEST_NAME ? 'nameTooLong' : null;
}

/** The name, or if it is taken, the name with the first free "(2)", "(3)" and so on. */
export function uniqueName(name: string, takenNames: string[]): string {
  const taken = new Set(takenNames);
  // A longer number in brackets is more likely a year, which belongs to the name.
  const stem = [...name.replace(/ \(\d{1,3}\)$/, '')];
  let candidate = name;
  for (let number = 2; taken.has(candidate); number++) {
    const suffix = ` (${number})`;
    candidate =
      stem
        .slice(0, LONGEST_NAME - suffix.length)
        .join('')
        .trimEnd() + suffix;
  }
  return candidate;
}
