import { useEffect, useState } from 'react';

/** The longest gap between the two halves of a double tap. */
export const DOUBLE_TAP_MS = 300;

/**
 * True for a moment after a value changes. Where the first half of a double tap changes what lies
 * under the finger, this is how long the second half has to be kept from acting on it.
 */
export function useJustChanged<Value>(value: Value, valueBeforeMount = value): boolean {
  const [latest, setLatest] = useState({ value: valueBeforeMount, isNew: false });
  if (latest.value !== value) setLatest({ value, isNew: true });

  useEffect(() => {
    if (!latest.isNew) return;
    const timer = setTimeout(() => setLatest({ ...latest, isNew: false }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [latest]);

  return latest.isNew;
}
