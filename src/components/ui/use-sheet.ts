import { useState } from 'react';

import type { SheetProps } from './bottom-sheet';

/** A sheet's props, and the function that opens it. */
export function useSheet(): [SheetProps, () => void] {
  const [isOpen, setIsOpen] = useState(false);
  return [{ isOpen, onClose: () => setIsOpen(false) }, () => setIsOpen(true)];
}
