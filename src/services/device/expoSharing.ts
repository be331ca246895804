import { isAvailableAsync, shareAsync } from 'expo-sharing';

import type { Sharing } from '../sharing';

const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

export function createExpoSharing(): Sharing {
  let isSheetOpen = false;

  return {
    isAvailable: isAvailableAsync,
    async shareFile({ uri, format, title, anchor }) {
      // Presenting a second sheet over the first can crash an iPad (expo/expo#54075).
      if (isSheetOpen) throw new Error(`cannot share uri ${uri} while another share sheet is open`);
      isSheetOpen = true;
      try {
        await shareAsync(uri, { ...FILE_TYPES[format], dialogTitle: title, anchor });
      } finally {
        isSheetOpen = false;
      }
    },
  };
}
