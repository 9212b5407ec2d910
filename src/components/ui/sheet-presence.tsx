import { createContext, type ReactNode, use, useEffect, useState } from 'react';

const OpenSheetCount = createContext(0);
const SetOpenSheetCount = createContext<(update: (count: number) => number) => void>(() => {});

/** Keeps count of the open sheets, for what lies under them. */
export function SheetPresence({ children }: { children: ReactNode }): ReactNode {
  const [count, setCount] = useState(0);
  return (
    <SetOpenSheetCount value={setCount}>
      <OpenSheetCount value={count}>{children}</OpenSheetCount>
    </SetOpenSheetCount>
  );
}

export function useIsAnySheetOpen(): boolean {
  return use(OpenSheetCount) > 0;
}

export function useCountAsOpenSheet(isOpen: boolean): void {
  const setCount = use(SetOpenSheetCount);
  useEffect(() => {
    if (!isOpen) return;
    setCount((count) => count + 1);
    return () => setCount((count) => count - 1);
  }, [isOpen, setCount]);
}
