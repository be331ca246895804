import { isAvailableAsync, shareAsync } from 'expo-sharing';

import type { Sharing } from '../sharing';

const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

export function createExpoSharing(): Sharing {
  return {
    isAvailable: isAvailableAsync,
    shareFile: ({ uri, format, title, anchor }) =>
      shareAsync(uri, { ...FILE_TYPES[format], dialogTitle: title, anchor }),
  };
}
