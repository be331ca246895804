import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { RefusalError } from '../../domain/RefusalError';
import type { FileKind } from '../../domain/sharing/fileEnvelope';
import { readPickedFile } from '../../services/fileExchange';

const PICKER_FAILURE_MESSAGE =
  'Your files could not be opened. If the file is in a cloud drive, download it to this device, then try again.';

export interface FileReader {
  /** True from the choice of a file until `handleText` returns, and not while the system picker is open. */
  isReading: boolean;
  /** Resolves without calling `handleText` if the user cancels. */
  pickAndRead(handleText: (text: string) => void): Promise<void>;
}

export function useFileReader(kind: FileKind): FileReader {
  const { pickers, fileStore } = useServices();
  const [isReading, setIsReading] = useState(false);

  async function pickAndRead(handleText: (text: string) => void): Promise<void> {
    const file = await pickers.pickDocument().catch((cause: unknown) => {
      throw new RefusalError(PICKER_FAILURE_MESSAGE, { cause });
    });
    if (file === null) return;
    setIsReading(true);
    try {
      handleText(await readPickedFile(fileStore, kind, file));
    } finally {
      setIsReading(false);
    }
  }

  return { isReading, pickAndRead };
}
