import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { Picker } from '@/services/files';

import { deleteIfPresent } from './files';

// Pickers disagree on these, and type an audio-only .mp4 as video.
const MIME_TYPES = [
  ...['mpeg', 'mp3', 'mp4', 'm4a', 'x-m4a', 'wav', 'x-wav', 'wave', 'vnd.wave'].map(
    (subtype) => `audio/${subtype}`,
  ),
  'video/mp4',
  'application/mp4',
];

export const picker: Picker = {
  async pickAudio() {
    // Android would make the cache copy on the UI thread, and nothing would ever delete it.
    const { assets } = await getDocumentAsync({ type: MIME_TYPES, copyToCacheDirectory: false });
    if (!assets) return null;
    const [{ uri, name, size }] = assets;
    return {
      uri,
      name,
      size: size ?? null,
      release() {
        // iOS hands over a temporary copy. On Android this is the user's own file.
        if (Platform.OS === 'ios') deleteIfPresent(new File(uri));
      },
    };
  },
};
