import { registerRootComponent } from 'expo';

import { createDevice } from '@/device';
import { withEngine } from '@/lib/audio/engine';
import { createApp } from '@/shell/create-app';

registerRootComponent(createApp(withEngine(createDevice())));
