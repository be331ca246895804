import type { Printing, Sharing } from '../../src/services/sharing';

declare global {
  /** Set it in the browser console or a browser test to simulate a device on which sharing does not work. */
  var sharingFault: 'unavailable' | 'failing' | undefined;
}

/** Downloads a JSON file. A summary opens in a new tab, where the browser's Print command saves it as a PDF. */
export function createPreviewSharing(): Sharing {
  return {
    isAvailable: async () => globalThis.sharingFault !== 'unavailable',
    async shareFile({ uri, format, title }) {
      if (globalThis.sharingFault === 'failing') throw new Error('sharingFault is "failing"');
      const link = document.createElement('a');
      link.href = uri;
      if (format === 'pdf') link.target = '_blank';
      else link.download = title;
      link.click();
    },
  };
}

/** A web page cannot render a PDF, so the file holds the HTML that a phone would print. */
export function createPreviewPrinting(): Printing {
  return { printToPdf: async (html) => URL.createObjectURL(new Blob([html], { type: 'text/html' })) };
}
