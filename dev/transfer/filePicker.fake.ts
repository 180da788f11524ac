import type { FilePicker, InputFile } from '@/types/services/transfer';

export function createMemoryFile(name: string, bytes: Uint8Array): InputFile {
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: (offset, length) => bytes.subarray(offset, offset + length),
  };
}

/** Opens the browser's file dialog. */
export function createFakeFilePicker(): FilePicker {
  return {
    async pickFile() {
      const input = document.createElement('input');
      input.type = 'file';
      await new Promise((resolve) => {
        input.addEventListener('change', resolve);
        input.addEventListener('cancel', resolve);
        input.click();
      });
      const file = input.files?.[0];
      return file ? createMemoryFile(file.name, new Uint8Array(await file.arrayBuffer())) : null;
    },
  };
}
