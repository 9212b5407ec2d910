import type { ReactNode } from 'react';

import { BottomSheet, type SheetProps } from './bottom-sheet';
import { MenuRow, type MenuRowProps } from './menu-row';

type ActionSheetProps = SheetProps & { title: string; actions: (MenuRowProps | undefined)[] };

/** A menu that closes as one of its actions is chosen. */
export function ActionSheet({ actions, ...sheet }: ActionSheetProps): ReactNode {
  return (
    <BottomSheet {...sheet}>
      {actions
        .filter((action) => action !== undefined)
        .map((action) => (
          <MenuRow
            key={action.label}
            {...action}
            onPress={() => {
              sheet.onClose();
              action.onPress();
            }}
          />
        ))}
    </BottomSheet>
  );
}
