import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';
import { TamaguiProvider } from 'tamagui';

import { SheetPresence } from '@/components/ui/sheet-presence';
import { useAppearance } from '@/hooks/use-colours';
import { ServicesContext } from '@/services/context';

import type { RunningApp } from './launch';
import { SplashGate } from './splash-gate';
import { uiConfig } from '../../tamagui.config';

export function Providers({ app, children }: { app: RunningApp; children: ReactNode }): ReactNode {
  const appearance = useAppearance();
  // Tamagui comes last: it hosts the sheets, which need everything else above them.
  return (
    <GestureHandlerRootView>
      <ServicesContext value={app.services}>
        <StoreProvider store={app.store}>
          <I18nextProvider i18n={app.translator}>
            <SheetPresence>
              <TamaguiProvider config={uiConfig} defaultTheme={appearance}>
                <SplashGate ready={app.ready}>{children}</SplashGate>
              </TamaguiProvider>
            </SheetPresence>
          </I18nextProvider>
        </StoreProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
