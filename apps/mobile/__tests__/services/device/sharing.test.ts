import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { deviceSharing } from '@/services/device/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const getSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall![0]);

test('shareText opens the share sheet with the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await deviceSharing.shareText('Join my list');

  expect(share).toHaveBeenCalledWith({ message: 'Join my list' });
});

test('shareJsonFile declares the file type for both platforms', async () => {
  await deviceSharing.shareJsonFile('data.json', '{}');

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/data\.json$/), {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

test('shareJsonFile replaces an earlier file of the same name', async () => {
  await deviceSharing.shareJsonFile('data.json', '{"firstName":"Marianne"}');

  await deviceSharing.shareJsonFile('data.json', '{"firstName":"Mara"}');

  expect(await getSharedFile().text()).toBe('{"firstName":"Mara"}');
});

test('deleteSharedFiles removes the shared file', async () => {
  await deviceSharing.shareJsonFile('data.json', '{}');

  deviceSharing.deleteSharedFiles();

  expect(getSharedFile().exists).toBe(false);
});

test('deleteSharedFiles succeeds when no file exists', () => {
  deviceSharing.deleteSharedFiles();

  expect(() => deviceSharing.deleteSharedFiles()).not.toThrow();
});
