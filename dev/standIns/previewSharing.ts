import { createFakeSharing } from '../../test/fakes/fakeSharing';

export { createFakePrinting as createPreviewPrinting } from '../../test/fakes/fakeSharing';
export const createPreviewSharing = (_fileStore: unknown) => createFakeSharing();
