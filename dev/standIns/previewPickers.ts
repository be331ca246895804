import type { PickedFile, Pickers } from '../../src/services/files';

declare global {
  /** Set it in the browser console or a browser test to make every picker fail, as on a denied permission. */
  var shouldDenyPickers: boolean | undefined;
}

function pickFile(accept: string): Promise<PickedFile | null> {
  if (globalThis.shouldDenyPickers) return Promise.reject(new Error('shouldDenyPickers is set'));

  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, hidden: true });
    function finishPicking(): void {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? { uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size } : null);
    }
    input.addEventListener('change', finishPicking);
    input.addEventListener('cancel', finishPicking);
    document.body.append(input);
    input.click();
  });
}

/** The browser's file chooser. Unlike the device's picker, it leaves an image at its own size and format. */
export function createPreviewPickers(): Pickers {
  return {
    pickImage: () => pickFile('image/*'),
    pickAudio: () => pickFile('audio/*'),
    pickDocument: () => pickFile(''),
  };
}
