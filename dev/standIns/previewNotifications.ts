export { createFakeNotifications as createPreviewNotifications } from '../../test/fakes/fakeNotifications';
