/**
 * Stands in for expo-audio's native player, following its Swift and Kotlin source: commands take effect at once, and
 * a source loads, fails or ends only when the test emits the event.
 */
export function createFakeNativeAudioPlayer() {
  const listeners = new Set();

  const player = {
    isLoaded: false,
    paused: true,
    loop: false,
    currentTime: 0,
    duration: 0,
    currentStatus: { playbackState: 'idle' },
    play: jest.fn(() => void (player.paused = false)),
    pause: jest.fn(() => void (player.paused = true)),
    replace: jest.fn(() => void (player.isLoaded = false)),
    seekTo: jest.fn(async () => undefined),
    setActiveForLockScreen: jest.fn(),
    updateLockScreenMetadata: jest.fn(),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitEvent(fields = {}) {
      const { isLoaded, paused, currentStatus } = player;
      const event = { ...currentStatus, isLoaded, playing: !paused, didJustFinish: false, error: null, ...fields };
      [...listeners].forEach((listener) => listener(event));
    },
    /** Changes the player's properties as the system would, then emits an event. */
    changeState(changes) {
      Object.assign(player, changes);
      player.emitEvent();
    },
  };
  return player;
}
