import { isAvailableAsync, shareAsync } from 'expo-sharing';

import { createExpoSharing } from '../../../src/services/device/expoSharing';

jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

const sharing = createExpoSharing();
const uri = 'file:///cache/Short';

test.each([
  ['pdf', 'application/pdf', 'com.adobe.pdf'],
  ['json', 'application/json', 'public.json'],
] as const)('declares the type of a %s file to both platforms', async (format, mimeType, UTI) => {
  await sharing.shareFile({ uri, format, title: 'Short' });

  expect(shareAsync).toHaveBeenLastCalledWith(uri, { mimeType, UTI, dialogTitle: 'Short' });
});

test('passes the anchor of the iPad popover', async () => {
  const anchor = { x: 10, y: 20, width: 300, height: 56 };

  await sharing.shareFile({ uri, format: 'pdf', title: 'Short', anchor });

  expect(shareAsync).toHaveBeenLastCalledWith(uri, expect.objectContaining({ anchor }));
});

test('reports that sharing is unavailable', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(false);

  expect(await sharing.isAvailable()).toBe(false);
});

test('rejects when the system sheet fails', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('no activity found'));

  await expect(sharing.shareFile({ uri, format: 'pdf', title: 'Short' })).rejects.toThrow('no activity found');
});

test('refuses a second share while the system sheet is open', async () => {
  const firstShare = sharing.shareFile({ uri, format: 'pdf', title: 'Short' });

  await expect(sharing.shareFile({ uri, format: 'json', title: 'Short' })).rejects.toThrow('another share sheet');
  await firstShare;
});

test('shares again after a failure', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('no activity found'));
  await sharing.shareFile({ uri, format: 'pdf', title: 'Short' }).catch(() => undefined);

  await expect(sharing.shareFile({ uri, format: 'pdf', title: 'Short' })).resolves.toBeUndefined();
});
