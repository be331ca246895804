import type { Appearance } from '../../src/domain/settings/settings';
import type { Services } from '../../src/services/services';
import { createFakeAudioPlayer } from './fakeAudioPlayer';
import { createFakeFileStore, createFakePickers } from './fakeFiles';
import { createFakeNotifications } from './fakeNotifications';
import { createFakePrinting, createFakeSharing } from './fakeSharing';
import { createSqlJsConnection } from './sqlJsConnection';

/** Returns recording fakes over a real SQLite engine. The clock stands at noon local time on Monday 15 March 2027. */
export async function createFakeServices(databaseBytes?: Uint8Array) {
  const connection = await createSqlJsConnection(databaseBytes);
  const fileStore = createFakeFileStore();
  let idCount = 0;

  const clock = {
    now: new Date(2027, 2, 15, 12),
    monotonicMs: 0,
    getNow: (): Date => clock.now,
    getMonotonicMs: (): number => clock.monotonicMs,
  };
  const haptics = {
    tickCount: 0,
    tick(): void {
      haptics.tickCount += 1;
    },
  };
  const nativeTheme = {
    appearance: 'system' as Appearance,
    setAppearance(appearance: Appearance): void {
      nativeTheme.appearance = appearance;
    },
  };
  const systemSettings = {
    openedPages: [] as string[],
    openAppSettings: async (): Promise<void> => void systemSettings.openedPages.push('app'),
    openNotificationSettings: async (): Promise<void> => void systemSettings.openedPages.push('notifications'),
  };

  const services = {
    openConnection: () => connection,
    audioPlayer: createFakeAudioPlayer(),
    notifications: createFakeNotifications(),
    sharing: createFakeSharing(),
    printing: createFakePrinting(fileStore),
    fileStore,
    pickers: createFakePickers(),
    haptics,
    nativeTheme,
    systemSettings,
    clock,
    createId: (): string => `id-${(idCount += 1)}`,
  } satisfies Services;
  return { ...services, connection };
}

export type FakeServices = Awaited<ReturnType<typeof createFakeServices>>;
