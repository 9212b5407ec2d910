import { selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import type { System } from '@/services/system';

/** For comforts that a device may lack or refuse, and that the app works without. */
function bestEffort(request: Promise<unknown>): void {
  request.catch(() => undefined);
}

export function holdSplash(): void {
  bestEffort(SplashScreen.preventAutoHideAsync());
}

export const system: System = {
  onPhaseChange(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active' || state === 'background' ? state : 'inactive'),
    );
    return () => subscription.remove();
  },
  languages: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
  keepAwake: (isOn) => bestEffort(isOn ? activateKeepAwakeAsync() : deactivateKeepAwake()),
  hapticTick: () => bestEffort(selectionAsync()),
  hideSplash: () => SplashScreen.hide(),
};
