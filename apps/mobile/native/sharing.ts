import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '@/lib/adapters';

export const sharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },

  async shareJsonFile(fileName, content) {
    // The file stays in the app's cache, because an Android app can read it after the sheet closes.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
