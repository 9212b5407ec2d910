import type { AudioOutput, SoundFiles } from './audio';
import type { Engine } from './engine';
import type { FileStore, Sharing } from './files';
import type { KeyValueStorage } from './storage';
import type { Clock, System } from './system';

/** What the app needs from the machine that it runs on. */
export type Device = {
  audio: AudioOutput;
  cache: FileStore;
  clock: Clock;
  sharing: Sharing;
  sounds: SoundFiles;
  storage: KeyValueStorage;
  system: System;
};

/** What an entry point hands to the app: a device, and the audio engine built on it. */
export type Services = Device & Engine;
