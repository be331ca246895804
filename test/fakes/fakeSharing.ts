import type { FileStore } from '../../src/services/files';
import type { Printing, ShareRequest, Sharing } from '../../src/services/sharing';

export interface FakeSharing extends Sharing {
  hasTarget: boolean;
  requests: ShareRequest[];
}

export function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    hasTarget: true,
    requests: [],
    isAvailable: async () => sharing.hasTarget,
    async shareFile(request) {
      sharing.requests.push(request);
    },
  };
  return sharing;
}

/** Writes the HTML itself as the PDF's content, so that a test can read what was printed. */
export function createFakePrinting(fileStore: FileStore): Printing {
  return { printToPdf: async (html) => fileStore.writeCacheFile('printed.pdf', html) };
}
