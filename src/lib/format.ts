/** As a player shows it: 3:07, or 1:03:07. */
export function formatDuration(ms: number): string {
  const seconds = Math.floor(Math.max(0, ms) / 1000);
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  const sixtieths = (value: number): string => String(value % 60).padStart(2, '0');
  return `${hours > 0 ? `${hours}:${sixtieths(minutes)}` : minutes}:${sixtieths(seconds)}`;
}

/** A day as the language writes it, with its year unless that is this one. */
export function formatDay(dateTime: string, language: string): string {
  const date = new Date(dateTime);
  const year = date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(language, { year, month: 'short', day: 'numeric' });
}
