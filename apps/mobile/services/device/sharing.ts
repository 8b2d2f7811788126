import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '@/services/adapters';

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export const deviceSharing: Sharing = {
  // expo-sharing accepts only files.
  async shareText(message) {
    await Share.share({ message });
  },

  // The file outlives the call, because an Android app may read it after the share sheet has closed.
  async shareJsonFile(fileName, contents) {
    const file = new File(getSharedDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(contents);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
