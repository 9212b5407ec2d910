import { useEffect, useState } from 'react';

/** Follows a flag some time behind it. It starts false. */
export function useDelayed(flag: boolean, delayMs: number): boolean {
  const [delayed, setDelayed] = useState(false);
  useEffect(() => {
    if (flag === delayed) return;
    const timer = setTimeout(() => setDelayed(flag), delayMs);
    return () => clearTimeout(timer);
  }, [flag, delayed, delayMs]);
  return delayed;
}
