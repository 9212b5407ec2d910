// The browser preview. It shares what works in a browser with the phone, and stands in for the rest.

import { audio } from '@/device/audio';
import { clock } from '@/device/clock';
import { storage } from '@/device/storage';
import { system } from '@/device/system';
import { withEngine } from '@/lib/audio/engine';
import { createApp } from '@/shell/create-app';
import { registerRootComponent } from 'expo';

import { createBlobFiles } from './stand-ins/blob-files';
import { downloadSharing } from './stand-ins/download-sharing';
import { fetchedSounds } from './stand-ins/fetched-sounds';

const services = withEngine({
  audio,
  cache: createBlobFiles(),
  clock,
  sharing: downloadSharing,
  sounds: fetchedSounds,
  storage,
  system,
});

registerRootComponent(createApp(services));
