import { printToFileAsync } from 'expo-print';

import { PAGE_HEIGHT_PT, PAGE_MARGIN_PT, PAGE_WIDTH_PT } from '../../domain/sharing/summary/page';
import type { Printing } from '../sharing';

export function createExpoPrinting(): Printing {
  return {
    async printToPdf(html) {
      const { uri } = await printToFileAsync({
        html,
        width: PAGE_WIDTH_PT,
        height: PAGE_HEIGHT_PT,
        // Only iOS reads `margins`. Android takes them from the document's `@page` rule.
        margins: { top: PAGE_MARGIN_PT, right: PAGE_MARGIN_PT, bottom: PAGE_MARGIN_PT, left: PAGE_MARGIN_PT },
        // Android's WebView otherwise scales text by the system font size, which would overflow the pages.
        textZoom: 100,
      });
      return uri;
    },
  };
}
