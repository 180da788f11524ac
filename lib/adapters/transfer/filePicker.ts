import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import type { FilePicker } from '@/types/services/transfer';

export function createFilePicker(): FilePicker {
  let previousCopy: File | undefined;
  return {
    async pickFile() {
      // Providers report many MIME types for CSV and JSON, so a filter would hide valid files.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;
      if (previousCopy?.exists) previousCopy.delete();
      const file = new File(asset.uri);
      previousCopy = file;
      return {
        name: asset.name,
        sizeBytes: file.size,
        readBytes: (offset, length) => readFileRange(file, offset, length),
      };
    },
  };
}

function readFileRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}
