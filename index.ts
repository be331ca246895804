import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App';
import { createExpoAudioPlayer } from './src/services/device/expoAudioPlayer';
import { createExpoFileStore } from './src/services/device/expoFileStore';
import { createExpoHaptics } from './src/services/device/expoHaptics';
import { createExpoNativeTheme } from './src/services/device/expoNativeTheme';
import { createExpoNotifications } from './src/services/device/expoNotifications';
import { createExpoPickers } from './src/services/device/expoPickers';
import { createExpoPrinting } from './src/services/device/expoPrinting';
import { createExpoSharing } from './src/services/device/expoSharing';
import { createExpoConnectionOpener } from './src/services/device/expoSqlConnection';
import { createExpoSystemSettings } from './src/services/device/expoSystemSettings';
import { systemClock } from './src/services/systemClock';
import type { Services } from './src/services/services';

const services: Services = {
  openConnection: createExpoConnectionOpener(),
  audioPlayer: createExpoAudioPlayer(),
  notifications: createExpoNotifications(),
  sharing: createExpoSharing(),
  printing: createExpoPrinting(),
  fileStore: createExpoFileStore(),
  pickers: createExpoPickers(),
  haptics: createExpoHaptics(),
  nativeTheme: createExpoNativeTheme(),
  systemSettings: createExpoSystemSettings(),
  clock: systemClock,
  createId: randomUUID,
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
