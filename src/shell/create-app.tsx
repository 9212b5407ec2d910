import { ExpoRoot } from 'expo-router';
import type { ComponentType } from 'react';

import type { Services } from '@/services';

import { launch } from './launch';
import { Providers } from './providers';

/** Launches once, outside React, because Android can mount the root again in the same process. */
export function createApp(services: Services): ComponentType {
  const app = launch(services);
  const routes = require.context('../app');
  return function Uchikomi() {
    return (
      <Providers app={app}>
        <ExpoRoot context={routes} />
      </Providers>
    );
  };
}
