import type { AudioOutput, SoundFiles } from './audio';
import type { Engine } from './engine';
import type { DocumentStore, FileStore, Picker, Sharing } from './files';
import type { KeyValueStorage } from './storage';
import type { Clock, System } from './system';
import type { Network, VideoPlayer } from './video';

/** What the app needs from the machine that it runs on. */
export type Device = {
  audio: AudioOutput;
  cache: FileStore;
  clock: Clock;
  documents: DocumentStore;
  network: Network;
  picker: Picker;
  sharing: Sharing;
  sounds: SoundFiles;
  storage: KeyValueStorage;
  system: System;
  VideoPlayer: VideoPlayer;
};

/** What an entry point hands to the app: a device, and the audio engine built on it. */
export type Services = Device & Engine;
