// The browser preview. It shares what works in a browser with the phone, and
// stands in for the rest.

import { audio } from '@/device/audio';
import { clock } from '@/device/clock';
import { storage } from '@/device/storage';
import { system } from '@/device/system';
import { withEngine } from '@/lib/audio/engine';
import { createApp } from '@/shell/create-app';
import { registerRootComponent } from 'expo';

import { createBlobFiles } from './stand-ins/blob-files';
import { browserNetwork } from './stand-ins/browser-network';
import { downloadSharing } from './stand-ins/download-sharing';
import { fetchedSounds } from './stand-ins/fetched-sounds';
import { fileInputPicker } from './stand-ins/file-input-picker';
import { openLastingDocuments } from './stand-ins/lasting-documents';
import { PretendVideoPlayer } from './stand-ins/pretend-video-player';

void openLastingDocuments().then((documents) => {
  const services = withEngine({
    audio,
    cache: createBlobFiles(),
    clock,
    documents,
    network: browserNetwork,
    picker: fileInputPicker,
    sharing: downloadSharing,
    sounds: fetchedSounds,
    storage,
    system,
    VideoPlayer: PretendVideoPlayer,
  });
  registerRootComponent(createApp(services));
});
