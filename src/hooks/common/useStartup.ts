import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { NewerDatabaseError } from '../../services/database/database';
import type { Services } from '../../services/services';
import { startApp } from '../../state/startApp';
import type { AppStore } from '../../state/store';
import { fontAssets } from '../../theme/fontAssets';

export type Startup =
  | { status: 'loading' }
  | { status: 'ready'; store: AppStore }
  | { status: 'failed'; fault: 'database' | 'newerDatabase'; detail: string; retry(): void };

/** Opens the database and loads the fonts behind the splash screen. */
export function useStartup(services: Services): Startup {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [attemptCount, setAttemptCount] = useState(1);
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });

  useEffect(() => {
    startApp(services).then(
      (store) => setStartup({ status: 'ready', store }),
      (error: unknown) =>
        setStartup({
          status: 'failed',
          fault: error instanceof NewerDatabaseError ? 'newerDatabase' : 'database',
          // Drizzle's own message names the query, and its cause names the SQLite error.
          detail: String((error instanceof Error && error.cause) || error),
          retry: () => setAttemptCount(attemptCount + 1),
        }),
    );
  }, [services, attemptCount]);

  const isSettled = (areFontsLoaded || fontError !== null) && startup.status !== 'loading';
  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  return isSettled ? startup : { status: 'loading' };
}
