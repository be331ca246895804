export { createFakeFileStore as createPreviewFileStore } from '../../test/fakes/fakeFiles';
