export { createFakePickers as createPreviewPickers } from '../../test/fakes/fakeFiles';
