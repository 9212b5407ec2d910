import { Asset } from 'expo-asset';

import type { SoundName } from '@/constants/drums';

const MODULES: Record<SoundName, number> = {
  'taiko-don': require('@/assets/sounds/taiko-don.wav'),
  'taiko-ka': require('@/assets/sounds/taiko-ka.wav'),
  'odaiko-don': require('@/assets/sounds/odaiko-don.wav'),
  'odaiko-ka': require('@/assets/sounds/odaiko-ka.wav'),
  'shime-don': require('@/assets/sounds/shime-don.wav'),
  'shime-ka': require('@/assets/sounds/shime-ka.wav'),
  click: require('@/assets/sounds/click.wav'),
};

/** In an Android release, a bundled asset is no file until this unpacks it. It needs no network. */
export async function soundUri(name: SoundName): Promise<string> {
  const asset = await Asset.fromModule(MODULES[name]).downloadAsync();
  return asset.localUri ?? asset.uri;
}
