export { createFakeAudioPlayer as createPreviewAudioPlayer } from '../../test/fakes/fakeAudioPlayer';
