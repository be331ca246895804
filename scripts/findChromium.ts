import { existsSync } from 'node:fs';
import path from 'node:path';

/** Returns `CHROMIUM_PATH`, or else the Chromium on `PATH`. Undefined makes Playwright use its own download. */
export function findChromium(): string | undefined {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = ['chromium', 'chromium-browser'].flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
}
