import type { OwnerServices } from '../../apps/mobile/src/features/owner/services';

function pickFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

async function readBase64(file: File): Promise<string> {
  const bytes = new Uint8Array(await file.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

export function createBrowserOwnerServices(): OwnerServices {
  return {
    async pickDocument() {
      const file = await pickFile();
      return file && { name: file.name, sizeBytes: file.size, readBase64: () => readBase64(file) };
    },
  };
}
