import Ionicons from '@expo/vector-icons/Ionicons';
import { ZenKakuGothicNew_500Medium } from '@expo-google-fonts/zen-kaku-gothic-new/500Medium';
import { ZenKakuGothicNew_700Bold } from '@expo-google-fonts/zen-kaku-gothic-new/700Bold';
import { useFonts } from 'expo-font';
import { type ReactNode, useEffect, useState } from 'react';

import { FONT_FAMILIES } from '@/constants/fonts';
import { useServices } from '@/services/context';

const FONTS = {
  [FONT_FAMILIES.medium]: ZenKakuGothicNew_500Medium,
  [FONT_FAMILIES.bold]: ZenKakuGothicNew_700Bold,
  ...Ionicons.font,
};

type SplashGateProps = { ready: Promise<void>; children: ReactNode };

/** Holds the splash screen, so that the first frame has the user's drum, language and fonts. */
export function SplashGate({ ready, children }: SplashGateProps): ReactNode {
  const { system } = useServices();
  const [hasFonts, fontError] = useFonts(FONTS);
  const [hasData, setHasData] = useState(false);
  const isReady = hasData && (hasFonts || fontError !== null);

  useEffect(() => void ready.then(() => setHasData(true)), [ready]);
  useEffect(() => {
    if (isReady) system.hideSplash();
  }, [isReady, system]);

  return isReady ? children : null;
}
