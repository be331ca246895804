import { randomUUID } from 'expo-crypto';

import type { Services } from '../../src/services/services';
import { systemClock } from '../../src/services/systemClock';
import { createPreviewAudioPlayer } from './previewAudioPlayer';
import { createPreviewConnection } from './previewConnection';
import { createPreviewFileStore } from './previewFileStore';
import { createPreviewNotifications } from './previewNotifications';
import { createPreviewPickers } from './previewPickers';
import { createPreviewPrinting, createPreviewSharing } from './previewSharing';

async function explainSystemSettings(): Promise<void> {
  alert('On a phone, the system settings open here.');
}

export async function createPreviewServices(): Promise<Services> {
  const connection = await createPreviewConnection();
  const fileStore = await createPreviewFileStore();
  return {
    openConnection: () => connection,
    audioPlayer: createPreviewAudioPlayer(),
    notifications: createPreviewNotifications(),
    sharing: createPreviewSharing(),
    printing: createPreviewPrinting(),
    fileStore,
    pickers: createPreviewPickers(),
    haptics: { tick: () => undefined },
    nativeTheme: { setAppearance: () => undefined },
    systemSettings: { openAppSettings: explainSystemSettings, openNotificationSettings: explainSystemSettings },
    clock: systemClock,
    createId: randomUUID,
  };
}
