import type { Wiring } from '@/store';

import { controlsHidden } from './slice';

export function wireAutoHide({ dispatch, getState, drumKit }: Wiring): void {
  drumKit.onStrike(() => {
    const { settings, stage } = getState();
    if (settings.autoHideControls && !stage.areControlsHidden) dispatch(controlsHidden());
  });
}
